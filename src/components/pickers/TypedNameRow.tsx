import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { localId, MAX_LOCAL_NAME_LENGTH } from '@/rules/content/directory';
import { onlyOneNamed, type Named } from '@/rules/search/search';
import { palette } from '@/style/palette';

type Props = { query: string; found: Named[]; onPick: (id: string) => void };

/** Offers the search text as a name of the fan's own, unless it already names something. */
export function TypedNameRow({ query, found, onPick }: Props) {
  const { t } = useTranslation();
  const name = query.trim();
  if (name === '' || onlyOneNamed(found, name)) {
    return null;
  }
  const tooLong = name.length > MAX_LOCAL_NAME_LENGTH;
  return (
    <ListRow
      testID="use-typed-name"
      label={
        tooLong
          ? t('pickers.nameTooLong', { limit: MAX_LOCAL_NAME_LENGTH })
          : t('pickers.useTyped', { name })
      }
      leading={<Plus size={20} color={palette.link} />}
      trailing={null}
      disabled={tooLong}
      onPress={() => onPick(localId(name))}
    />
  );
}
