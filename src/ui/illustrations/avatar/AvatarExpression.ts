export type AvatarExpression = 'idle' | 'happy' | 'asleep' | 'puzzled';

export interface ExpressionProps {
  expression: AvatarExpression;
}
