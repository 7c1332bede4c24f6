import type { ColorName } from '@/constants/theme';
import type { Relation } from '@/domain/records';
import type { SceneId } from '@/domain/scenes';

interface RelationAppearance {
  label: string;
  avatarColor: ColorName;
  sceneId: SceneId;
}

export const RELATION_APPEARANCES: Record<Relation, RelationAppearance> = {
  partner: { label: 'Partner', avatarColor: 'errorContainer', sceneId: 'aurora' },
  child: { label: 'Child', avatarColor: 'successMuted', sceneId: 'balloons' },
  pet: { label: 'Pet', avatarColor: 'badgeBackground', sceneId: 'trail' },
  mentor: { label: 'Mentor', avatarColor: 'accentContainer', sceneId: 'coast' },
  other: { label: 'Other', avatarColor: 'border', sceneId: 'orchard' },
};
