"""The least of SMTP that aiosmtplib needs to deliver a message."""

import asyncio
import email
import email.policy
from contextlib import asynccontextmanager


@asynccontextmanager
async def run_smtp_server(port):
    """Yield the list to which received messages are appended."""
    messages = []

    async def handle_connection(reader, writer):
        writer.write(b"220 Ready\r\n")
        async for command in reader:
            if command.startswith(b"DATA"):
                writer.write(b"354 Continue\r\n")
                content = await reader.readuntil(b"\r\n.\r\n")
                messages.append(email.message_from_bytes(content, policy=email.policy.default))
            writer.write(b"221 Closing\r\n" if command.startswith(b"QUIT") else b"250 OK\r\n")
        writer.close()

    async with await asyncio.start_server(handle_connection, "127.0.0.1", port):
        yield messages
