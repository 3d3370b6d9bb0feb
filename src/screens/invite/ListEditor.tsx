import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import ListCardItem from '../../components/ListCardItem';
import ListSkeleton from '../../components/ListSkeleton';
import Notice from '../../components/Notice';
import ScreenList from '../../components/ScreenList';
import TextField from '../../components/TextField';
import { textStyles } from '../../theme';
import ListFilePicker from './ListFilePicker';
import PreviewCounts from './PreviewCounts';
import PreviewRow from './PreviewRow';
import type { ListForm } from './useListForm';

type TextSelection = TextInputProps['selection'];

interface ListEditorProps {
  form: ListForm;
  header: ReactNode;
}

function getLineEndSelection(text: string, line: number): TextSelection {
  const offset = text.split('\n', line).join('\n').length;
  return { start: offset, end: offset };
}

/** The list's text or file, above its preview. */
export default function ListEditor({ form, header }: ListEditorProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [selection, setSelection] = useState<TextSelection>();
  const { preview, groups } = form;
  const { text, file } = form.values;

  function focusLine(line: number): void {
    inputRef.current?.focus();
    setSelection(getLineEndSelection(text, line));
  }

  return (
    <ScreenList
      data={Object.values(groups).flat()}
      keyExtractor={(_item, index) => String(index)}
      refreshControl={undefined}
      ListHeaderComponent={
        <>
          {header}
          {!file && (
            <TextField
              ref={inputRef}
              label={t('invite.list.label')}
              placeholder={t('invite.list.placeholder')}
              hint={text === '' ? t('invite.list.hint') : undefined}
              multiline
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              selection={selection}
              onSelectionChange={() => setSelection(undefined)}
              onChange={() => setSelection(undefined)}
              style={styles.input}
              {...form.getTextProps('text')}
            />
          )}
          <ListFilePicker {...form.getFieldProps('file')} />
          <PreviewCounts groups={groups} />
          {!preview.isPending && preview.items?.length === 0 && (
            <Notice tone="warning" message={t('invite.list.empty')} />
          )}
        </>
      }
      ListEmptyComponent={preview.isPending ? <ListSkeleton /> : null}
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={preview.items?.length ?? 0}>
          <PreviewRow item={item} onEditLine={file ? undefined : focusLine} />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 136, maxHeight: 180, fontSize: textStyles.small.fontSize },
});
