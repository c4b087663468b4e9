export {default as ContentLoader} from 'react-content-loader/native';
