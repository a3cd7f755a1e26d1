import { act, render, screen, fireEvent } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import '#src/utils/i18n';
import { DateInput } from './DateInput';

test('an empty field’s picker opens on the day that it is opened', () => {
  jest.useFakeTimers({ now: new Date('2027-01-05T10:00:00Z') });
  render(<DateInput label="Début du bail" value={null} onChange={() => {}} />);
  const picker = () => screen.UNSAFE_getByType(DateTimePickerModal).props;

  for (const day of ['2027-01-08T10:00:00Z', '2027-02-01T10:00:00Z']) {
    jest.setSystemTime(new Date(day));
    fireEvent.press(screen.getByLabelText('Début du bail'));
    expect(picker().date).toEqual(new Date(day));
    act(picker().onCancel);
  }
});
