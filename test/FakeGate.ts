/** Lets a test fail or delay one kind of operation of a fake. */
export class FakeGate {
  isFailing = false;
  private pause: Promise<void> | null = null;

  /** Holds operations until the returned function is called. */
  hold(): () => void {
    let release;
    this.pause = new Promise(resolve => {
      release = resolve;
    });
    return () => {
      this.pause = null;
      release();
    };
  }

  async pass() {
    await this.pause;
    if (this.isFailing) {
      throw new Error('FakeGate: isFailing is true');
    }
  }
}
