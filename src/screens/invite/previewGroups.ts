import type { Schemas } from '../../services/api/types';

export type PreviewItem = Schemas['ListPreviewItem'];
type PreviewGroupName = 'invalid' | 'repeated' | 'ready' | 'alreadyInvited';
export type PreviewGroups = Record<PreviewGroupName, PreviewItem[]>;

export function getPreviewGroupName({ status, duplicateOfLine }: PreviewItem): PreviewGroupName {
  if (status === 'duplicate') {
    return duplicateOfLine === undefined ? 'alreadyInvited' : 'repeated';
  }
  return status === 'valid' ? 'ready' : 'invalid';
}

/** The groups are in display order, problems first. */
export function groupPreviewItems(items: PreviewItem[]): PreviewGroups {
  const groups: PreviewGroups = { invalid: [], repeated: [], ready: [], alreadyInvited: [] };
  for (const item of items) {
    groups[getPreviewGroupName(item)].push(item);
  }
  return groups;
}
