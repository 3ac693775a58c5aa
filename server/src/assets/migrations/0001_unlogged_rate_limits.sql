-- Counters may be lost in a crash. In return, counting does not wait for the disk.
ALTER TABLE "rate_limits" SET UNLOGGED;
