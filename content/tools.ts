import type { Category } from '@/types/episode';
import type { FeatureIconName } from '@/types/icons';
import type { ReactionStyle } from '@/types/profile';

export interface Tool {
  title: string;
  description: string;
  icon: FeatureIconName;
  route: string;
  /** True when the route is behind onboarding and the app lock. */
  isPrivate: boolean;
}

export const TOOLS = {
  breathing: {
    title: 'Breathing',
    description: 'Follow the wave',
    icon: 'breathing',
    route: '/breathing',
    isPrivate: false,
  },
  drawer: {
    title: 'The Drawer',
    description: 'Park a message',
    icon: 'drawer',
    route: '/drawer',
    isPrivate: true,
  },
  defusion: {
    title: 'Defusion',
    description: 'Loosen a thought',
    icon: 'defusion',
    route: '/defusion',
    isPrivate: false,
  },
  grounding: {
    title: 'Grounding',
    description: 'Come back to the room',
    icon: 'grounding',
    route: '/skill/grounding',
    isPrivate: false,
  },
  oppositeAction: {
    title: 'Opposite action',
    description: 'One small step toward people',
    icon: 'plans',
    route: '/skill/opposite-action',
    isPrivate: false,
  },
} satisfies Record<string, Tool>;

export const TOOL_BY_REACTION_STYLE: Record<ReactionStyle, Tool> = {
  ruminate: TOOLS.defusion,
  confront: TOOLS.drawer,
  appease: TOOLS.drawer,
  withdraw: TOOLS.oppositeAction,
  panic: TOOLS.grounding,
};

export const TOOL_BY_CATEGORY: Record<Category, Tool> = {
  message_unanswered: TOOLS.drawer,
  criticism: TOOLS.defusion,
  tone: TOOLS.drawer,
  exclusion: TOOLS.defusion,
  the_wait: TOOLS.breathing,
  the_spiral: TOOLS.defusion,
  other: TOOLS.breathing,
};
