import type {KeyboardEvent} from 'react';

const CHOICES = '[role=option], [role=radio], [role=tab]';
const STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

/** react-native-web answers the space bar on buttons only, and not on a switch or a checkbox. */
export const pressOnSpace = (onPress: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key === ' ' && !event.repeat) {
      event.preventDefault();
      onPress();
    }
  },
});

/** For a group of choices: the arrow keys move the focus among them. */
export const moveWithArrows: object = {
  onKeyDown(event: KeyboardEvent) {
    const step = STEPS[event.key];
    const isTyping =
      event.target instanceof HTMLInputElement && event.key !== 'ArrowDown';
    if (!step || isTyping) {
      return;
    }
    event.preventDefault();
    const choices = [
      ...event.currentTarget.querySelectorAll<HTMLElement>(CHOICES),
    ];
    const index = choices.findIndex(choice => choice === event.target);
    choices.at((index + step) % choices.length)?.focus();
  },
};

export const outOfTabOrder: object = {inert: true};
