import { lastRoomHeight, ROOM_PARTS, room, rowsOfRoom, unusedName } from '@trades/domain/measurements/room';
import { addRows } from '@trades/domain/measurements/rows';
import { WORDS } from '@trades/domain/measurements/words';
import { Columns, Menu } from '@trades/ui';
import { FormDecimal, FormDialog, FormMultiChips, FormText, useForm } from '../../platform/forms';
import { useLanguage, useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { completeOnes, METRES, OpeningsField, openingsRule } from './openings-field';
import { Preview } from './preview';
import type { SheetDialogProps } from './rename-dialogs';
import { texts } from './texts';

const schema = room.extend({ openings: openingsRule });

export function RoomDialog({ sheet, onClose }: SheetDialogProps) {
  const t = useTexts(texts);
  const device = useDevice();
  const words = WORDS[useLanguage().language];
  const { measurement, language } = sheet;
  const form = useForm({
    schema,
    values: {
      position: '',
      length: null,
      width: null,
      height: lastRoomHeight(sheet.rows),
      parts: [...ROOM_PARTS],
      openings: [],
    },
    draft: `measurement/${measurement.id}/room`,
    async onSubmit(values) {
      const rows = rowsOfRoom(values, language).map((row) => ({ ...row, id: device.newId() }));
      await device.run(addRows, { id: measurement.id, rows });
      onClose();
    },
  });

  const parts = form.watch('parts') ?? [];
  const openings = form.watch('openings') ?? [];
  const height = form.watch('height');
  const typed = room.safeParse({
    position: t('room'),
    length: form.watch('length'),
    width: form.watch('width'),
    height,
    parts: parts.filter((part) => height || part !== 'walls'),
    openings: completeOnes(openings),
  }).data;
  const names = WORDS[language].rooms.map((name, index) => ({
    label: words.rooms[index] ?? name,
    onPress: () => form.set('position', unusedName(name, sheet.rows)),
  }));

  return (
    <FormDialog form={form} title={t('addRoom')} onClose={onClose}>
      <FormText
        form={form}
        name="position"
        label={t('room')}
        buttons={<Menu label={t('usualRooms')} items={names} />}
      />
      <Columns gap={2} always>
        <FormDecimal form={form} name="length" label={t('length')} {...METRES} />
        <FormDecimal form={form} name="width" label={t('width')} {...METRES} />
        <FormDecimal form={form} name="height" label={t('height')} {...METRES} />
      </Columns>
      <FormMultiChips
        form={form}
        name="parts"
        label={t('parts')}
        options={ROOM_PARTS.map((value) => ({ value, label: words.parts[value] }))}
      />
      {(parts.includes('walls') || openings.length > 0) && <OpeningsField form={form} language={language} />}
      {typed && <Preview rows={rowsOfRoom(typed, language)} vobRule={sheet.vobRule} />}
    </FormDialog>
  );
}
