import {
  addSnake,
  applySnakeTick,
  removeSnake,
  snakeCommands,
  snakeEvents,
  type Snake,
  type SnakeArenaState,
} from '@diwan/contract';

import type { SocketClient } from '../../ApiClient';
import { chooseSnakeDirection } from './chooseSnakeDirection';

/** Follows an arena through its events and steers one snake. */
export class SnakeBot {
  state: SnakeArenaState = { tick: 0, snakes: [], foods: [] };
  isPlaying = false;
  private ownSlot = -1;

  constructor(private readonly client: SocketClient) {
    client.on(snakeEvents.started, ({ state, ownSlot }) => Object.assign(this, { state, ownSlot }));
    client.on(snakeEvents.playerJoined, ({ snake }) => (this.state = addSnake(this.state, snake)));
    client.on(snakeEvents.playerLeft, ({ slot }) => (this.state = removeSnake(this.state, slot)));
    client.on(snakeEvents.ended, () => (this.isPlaying = false));
    client.on(snakeEvents.tick, delta => {
      this.state = applySnakeTick(this.state, delta);
      this.steerSnake();
    });
  }

  getSnake(): Snake | undefined {
    return this.state.snakes.find(({ slot }) => slot === this.ownSlot);
  }

  async join(): Promise<void> {
    await this.client.send(snakeCommands.join, {});
    this.isPlaying = true;
  }

  leave(): Promise<void> {
    return this.client.send(snakeCommands.leave, {});
  }

  private steerSnake(): void {
    const snake = this.getSnake();
    if (!snake) return;
    const direction = chooseSnakeDirection(this.state, snake);
    // The snake can crash before the turn arrives, so the reply is of no use.
    if (direction !== snake.direction)
      this.client.socket.emit(snakeCommands.turn.name, { direction });
  }
}
