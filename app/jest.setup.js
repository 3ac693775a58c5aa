// A phone has no Buffer, and libraries that see one take the platform for Node.
delete globalThis.Buffer;
