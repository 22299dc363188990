import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { Note } from '../../components/molecules/Note';
import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import { Sheet, type Dismiss } from '../../components/molecules/Sheet';
import { TextField } from '../../components/molecules/TextField';
import { parseTarget, predictRounds, TARGET_PRESETS } from '../../features/counter/counter';
import { useCounter } from '../../features/storesContext';

export function TargetSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { count, target: savedTarget, setTarget } = useCounter(counter => counter);
  const [text, setText] = useState(String(savedTarget ?? ''));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const isEmpty = text.trim() === '';
  const target = parseTarget(text);
  const isValid = isEmpty || target !== null;
  const carryOver = target !== null && count >= target ? predictRounds(count, target) : null;

  async function saveTarget(dismiss: Dismiss): Promise<void> {
    setHasSubmitted(true);
    if (isValid && (await setTarget(target))) {
      await dismiss();
    }
  }

  return (
    <Sheet
      description={t('counter.targetDescription')}
      onClose={onClose}
      testID="counter-target-sheet"
      title={t('counter.targetTitle')}
    >
      {dismiss => (
        <>
          <SegmentedControl
            label={t('counter.targetPresets')}
            onSelect={value => setText(value === 'none' ? '' : value)}
            options={[
              ...TARGET_PRESETS.map(preset => ({
                value: String(preset),
                label: preset.toLocaleString('en'),
              })),
              { value: 'none', label: t('counter.noTarget') },
            ]}
            selectedValue={isEmpty ? 'none' : String(target)}
            testID="counter-target-preset"
          />
          <TextField
            error={hasSubmitted && !isValid ? t('counter.invalidTarget') : null}
            inputMode="numeric"
            label={t('counter.targetInput')}
            onChangeText={setText}
            onSubmitEditing={() => saveTarget(dismiss)}
            placeholder={t('counter.targetPlaceholder')}
            selectTextOnFocus
            testID="counter-target-input"
            value={text}
          />
          {carryOver && (
            <Note
              testID="counter-carry-over"
              text={t('counter.carryOver', {
                count: carryOver.rounds,
                current: count,
                remainder: carryOver.count,
              })}
            />
          )}
          <Button
            label={t('common.save')}
            onPress={() => saveTarget(dismiss)}
            testID="counter-target-save"
          />
        </>
      )}
    </Sheet>
  );
}
