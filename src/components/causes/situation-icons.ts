import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Baby from 'lucide-react-native/icons/baby';
import Pill from 'lucide-react-native/icons/pill';
import Scissors from 'lucide-react-native/icons/scissors';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Syringe from 'lucide-react-native/icons/syringe';

import type { SituationId } from '@/models/findings';

export const SITUATION_ICONS: Record<SituationId, LucideIcon> = {
  pregnancy: Baby,
  hypothermia: Snowflake,
  heart_surgery: Scissors,
  torsades: Activity,
  opioid: Pill,
  local_anesthetic: Syringe,
};
