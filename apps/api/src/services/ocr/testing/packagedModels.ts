import assert from 'node:assert/strict';
import { findOcrFiles } from '../../models/ocrFolder';
import { packagedOcrFolder } from '../../models/ocrModels';

const folder = packagedOcrFolder();
assert.ok(folder, 'The tests need the devDependencies.');

/** PP-OCRv4, so that results do not depend on what the hub serves. */
export const PACKAGED_FOLDER = folder;
export const { files: PACKAGED_FILES } = await findOcrFiles(folder);
