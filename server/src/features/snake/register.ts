import type { FeatureHost } from '../../core';

export function registerSnake(_host: FeatureHost): void {}
