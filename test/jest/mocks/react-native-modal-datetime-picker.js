import { createElement } from 'react';

export default function DateTimePickerModal({ isVisible, ...props }) {
  return isVisible ? createElement('DatePicker', props) : null;
}
