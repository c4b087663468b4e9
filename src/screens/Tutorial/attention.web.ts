import type {View} from 'react-native';

export function scrollTo(view: View): void {
  if (view instanceof HTMLElement) {
    view.style.scrollMargin = '10px';
    view.scrollIntoView({block: 'nearest'});
  }
}

/** The focus has a screen reader read the view, and puts its buttons one Tab away. */
export function announce(view: View | null, _words: string): void {
  const element: unknown = view;
  if (element instanceof HTMLElement) {
    element.focus({preventScroll: true});
  }
}
