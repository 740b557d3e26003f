import type { OperationChoice, Technique } from '../../domain/problems/types';

export const TECHNIQUE_NAMES: Record<Technique, string> = {
  direct: 'Simple moves',
  fiveComplement: 'Friends of five',
  tenComplement: 'Friends of ten',
  combined: 'Five and ten together',
};

export const OPERATION_NAMES: Record<OperationChoice, string> = {
  add: 'Addition',
  sub: 'Subtraction',
  mul: 'Multiplication',
  div: 'Division',
  mixed: 'Mixed',
};
