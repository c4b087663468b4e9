// The library's browser build shimmers by SVG animation, which costs no JavaScript.
export {default as ContentLoader} from 'react-content-loader';
