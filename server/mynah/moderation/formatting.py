"""Plain-text descriptions for the operator's terminal and mail."""

from mynah.cli_support import escape_control_characters
from mynah.forum.models import Post, Reply, Topic
from mynah.members.models import Member
from mynah.moderation.models import Report


def format_member(member: Member | None) -> str:
    if member is None:
        return "a deleted member"
    return f"member {member.id} ({member.nickname}{', banned' if member.is_banned else ''})"


def format_post(post: Post) -> str:
    state = "removed" if post.is_removed else "restored" if post.is_restored else "visible"
    lines = [f"{post.kind} {post.id} ({state})", f"Author: {format_member(post.author)}"]
    if isinstance(post, Topic):
        lines.append(f"Title: {post.title}")
    if isinstance(post, Reply):
        lines.append(f"Topic: {post.topic_id}")
        if post.attachment_key:
            lines.append(f"Image: attachments/{post.attachment_key}.jpg in MEDIA_DIRECTORY")
    lines.append(f"Text: {post.body}")
    return "\n  ".join(map(escape_control_characters, lines))


def format_reports(reports: list[Report]) -> str:
    """Describe the one post or member that `reports` are about, and then each report."""
    post, member = reports[0].post, reports[0].member
    lines = [format_post(post) if post else format_member(member)]
    for report in reports:
        reason = escape_control_characters(report.reason) or "(no reason)"
        lines.append(f"Reported {report.created_at:%Y-%m-%d %H:%M %Z}: {reason}")
    return "\n  ".join(lines)
