import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
