from dataclasses import dataclass
from datetime import timedelta

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


# Per member.
MEMBER_WRITES = RateLimit("member_writes", 120, MINUTE)
POSTS = RateLimit("posts", 120, HOUR)
ATTACHMENTS = RateLimit("attachments", 30, HOUR)

# Per address. A whole school may share one.
REGISTRATIONS = RateLimit("registrations", 500, HOUR)
REPORTS = RateLimit("reports", 200, HOUR)
SITE_WRITES = RateLimit("site_writes", 200, HOUR)
SHORT_LINKS = RateLimit("short_links", 1000, HOUR)
CRASH_REPORTS = RateLimit("crash_reports", 300, HOUR)
IP_LOOKUPS = RateLimit("ip_lookups", 600, MINUTE)
TRANSLATIONS = RateLimit("translations", 300, MINUTE)
CHAT_REPLIES = RateLimit("chat_replies", 300, MINUTE)
