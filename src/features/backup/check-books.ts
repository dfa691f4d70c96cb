import { auditInSteps } from '@/data/audit/audit';
import type { AuditOptions } from '@/data/audit/walk';
import { drizzleOver, type Books } from '@/data/books/books';
import type { Finding } from '@/domain/audit/finding';
import { openTwin } from '@/platform/books/database-copies';

export async function checkBooks(books: Books, options: AuditOptions = {}): Promise<Finding[]> {
  const twin = await openTwin(books);
  try {
    return await auditInSteps(books, { ...options, twin: twin && drizzleOver(twin) });
  } finally {
    await twin?.close();
  }
}
