import { createSpeaker } from './speaker';

/** Each utterance lasts until the test ends it. */
function setUpSpeaker() {
  const spokenTexts: string[] = [];
  let endUtterance = () => {};
  const speak = createSpeaker({
    speak(text) {
      spokenTexts.push(text);
      return new Promise((resolve) => (endUtterance = resolve));
    },
    stop: () => undefined,
  });
  return { speak, spokenTexts, endUtterance: async () => endUtterance() };
}

test('drops a count that arrives during an instruction', async () => {
  const { speak, spokenTexts, endUtterance } = setUpSpeaker();
  speak({ text: 'Squat, 12 reps', kind: 'instruction' });
  speak({ text: '1', kind: 'count' });
  await endUtterance();
  speak({ text: '2', kind: 'count' });

  expect(spokenTexts).toEqual(['Squat, 12 reps', '2']);
});

test('replaces a count with the next one', () => {
  const { speak, spokenTexts } = setUpSpeaker();
  speak({ text: '11', kind: 'count' });
  speak({ text: '12', kind: 'count' });

  expect(spokenTexts).toEqual(['11', '12']);
});
