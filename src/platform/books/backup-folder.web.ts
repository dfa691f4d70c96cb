import { ok, type Result } from '@/domain/problem';

export const canKeepFolder = (): boolean => false;

export const chooseBackupFolder = async (): Promise<Result<boolean>> => ok(false);

export const copyToBackupFolder = async (): Promise<Result<void>> => ok();
