patterns:
  story: |
    (<give> )(<some> )?(short |good |nice |little |quick |new |sweet |interesting )*(story|stories|tori|(folk |fairy )?tales?|folktales?|fable)( (about|on|of|with|from) (?!you|your){subject})?
    <give> (a|an|another|one|some) (short |good |nice )?{subject} (story|stories|tale|folktale)
    (a |any |another |one )?(short )?(story|folktale)( time| about {subject})?
    (a )?{subject=storyKind} story
  continue: |
    continue( the story| it)?|go on|keep going|what (happened|happens)( next| then)?|(what )?next(?<=what next)|how (does|did) it end|(finish|(tell|read)( me)? the rest( of)?)( it| the story)?
  speech: |
    (motivate|inspire|encourage|ginger|hype|pump) me( up| small| a bit| today)?( (<to>|for|about|on|in|with) {subject})?
    (<give> |need )(<some> |a little |a bit of |small )?(motivation|inspiration|encouragement|pep talk|words? of (encouragement|motivation))( today)?( (<to>|for|about|on) {subject})?
    (<give> |say )?(<some> )?(motivational|motivating|inspirational|inspiring|encouraging) (speech|speeches|talk|words?|message|quotes?)( <about> {subject})?
    (<give>|say) something (motivational|motivating|inspirational|inspiring|encouraging|to (motivate|inspire|encourage) me)
    (read|give|show)( me)? <some> speech( <about> {subject})?
    (some )?motivation|(a )?pep talk
replies:
  story:
    - "Here's “{title}”. It starts like this:\n\n{opening}\n\nTap below for the rest."
    - "Settle in for “{title}”.\n\n{opening}\n\nThe rest is a tap away."
    - "I like this one. It's called “{title}”.\n\n{opening}\n\nTap below to see how it ends."
  otherStory:
    - "I don't have one like that, but you might enjoy “{title}”.\n\n{opening}\n\nTap below for the rest."
    - "Nothing on my shelf quite fits, so here's “{title}” instead.\n\n{opening}\n\nThe rest is a tap away."
  readOn:
    - It's too good to squeeze into a chat. Tap below and the whole of it is yours.
    - I'd only spoil it. The rest of “{title}” is right here.
  speech:
    - You don't have to feel ready to take the next small step. Give “{title}” a few minutes, then go and take it.
    - Asking for a push means part of you is already moving. Here's a short speech for the rest of you, “{title}”.
    - You've got through every hard day so far. Read “{title}”, then pick one small thing and start.
