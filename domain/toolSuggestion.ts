import { TOOL_BY_CATEGORY, TOOL_BY_REACTION_STYLE, TOOLS, type Tool } from '@/content/tools';
import type { Category } from '@/types/episode';
import type { ProfileAnswers } from '@/types/profile';

/** profile is null before onboarding and while the app is locked, when no private route opens. */
export function suggestTool(
  category: Category,
  profile: Pick<ProfileAnswers, 'reactionStyle'> | null,
): Tool {
  const categoryTool = TOOL_BY_CATEGORY[category];
  if (profile === null) {
    return categoryTool.isPrivate ? TOOLS.breathing : categoryTool;
  }
  return profile.reactionStyle === null
    ? categoryTool
    : TOOL_BY_REACTION_STYLE[profile.reactionStyle];
}
