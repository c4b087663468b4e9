import {nameOf} from '../../domain/model';

interface Version {
  /** The version that the user saw when they made this one. */
  parent?: Version;
  /** Whether the parent was itself an edit that the device still had to push. */
  parentWasPending: boolean;
  /** The edits and deletions that were made on top of it. */
  successors: number;
  detectionCount: number;
}

export const labelOf = record => nameOf(record).split(' ')[0];

/** What users did, kept apart from the code under test. Each edit gives its record a new name. */
export class History {
  readonly originalIds = new Set<string>();
  private readonly versions = new Map<string, Version>();

  create(id: string, detectionCount: number) {
    this.originalIds.add(id);
    return this.add({parentWasPending: false, successors: 0, detectionCount});
  }

  edit(record) {
    const parent = this.supersede(record);
    return this.add({
      ...parent,
      parent,
      parentWasPending: record.sync.state === 'pending',
      successors: 0,
    });
  }

  supersede(record) {
    const version = this.versionOf(record);
    version.successors += 1;
    return version;
  }

  versionOf(record) {
    return this.versions.get(labelOf(record))!;
  }

  /** The versions that nobody has knowingly replaced or deleted. Exactly these must survive. */
  survivors() {
    return [...this.versions]
      .filter(([, {successors}]) => successors === 0)
      .map(([label]) => label)
      .sort();
  }

  /** Whether somebody else also changed a version that this device's pending edits built on. */
  wasContested(record) {
    let version = this.versionOf(record);
    while (version.parent?.successors === 1 && version.parentWasPending) {
      version = version.parent;
    }
    return (version.parent?.successors ?? 0) > 1;
  }

  private add(version: Version) {
    const label = `v${this.versions.size}`;
    this.versions.set(label, version);
    return label;
  }
}
