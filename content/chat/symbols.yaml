# Replies to messages without a Latin letter or digit. The first rule that matches wins.
# Unlike other rules, these are plain regular expressions over the text as typed.
- id: symbols.otherScript
  match: ['[\u0370-\u1fff\u2d30-\u2ddf\u3040-\ud7af\ufb50-\ufdff\ufe70-\ufefc]']
  replies:
    - I'm sorry, I can only read English for now. Try me in simple English, or use Translate on the Home screen when you're online.
    - I wish I could read that, but English is all I have. Even a few simple words will do.
    - That's a language I can't read yet. Could you say it in English? It doesn't have to be perfect.
- id: symbols.sad
  match: [😢, 😭, 😞, 😔, 😟, 🙁, ☹, 💔, 🥺, 😥, 😩, 😫, 😣, 😖, 😓, 🥲, ":'?-?\\("]
  replies:
    - Oh no. That looks heavy. What happened?
    - I'm here. Tell me about it, in as few words as you like.
    - Some things are hard to put in words. Take your time, I'm listening.
- id: symbols.angry
  match: [😡, 😠, 🤬, 😤, 👿, 🖕, 👎, 🙄, 😒, 😑, 🤦]
  replies:
    - Something has annoyed you. Was it me, or the day?
    - That's not a happy face. What went wrong?
    - Message received. Want to let it out?
- id: symbols.unwell
  match: [🤒, 🤕, 🤢, 🤮, 😷, 🤧]
  replies:
    - Oh dear, not feeling well? Tell me what's wrong.
    - That looks miserable. What's the matter?
    - Sorry, that doesn't look fun. How are you feeling?
- id: symbols.laughing
  match: [😂, 🤣, 😆, 😅, 😹, 😁, 😄, 😜, 😝, 🤪, 🤭, 💀]
  replies:
    - I love a good laugh. It suits you.
    - Ha! Now you've got me going too.
    - That's the face I like to see.
- id: symbols.love
  match: [❤, 😍, 🥰, 😘, 💕, 💖, 💗, 💙, 💚, 💛, 💜, 🧡, 🤗, ♥, 🌹, 🫶]
  replies:
    - That's sweet of you. Warm wishes right back.
    - Aww. Somebody is in a good mood.
    - Received with thanks. What's got you feeling so warm?
- id: symbols.thanks
  match: [🙏, 🤲]
  replies:
    - Any time. I'm glad to be here.
    - Wishing you good things too.
    - Right back at you.
- id: symbols.approval
  match: [👍, 👌, 👏, 🙌, 💪, ✅, 💯, 🔥, 🤝, ✌]
  replies:
    - Good stuff. What's next?
    - I'll take that as a good sign.
    - Lovely. Anything else on your mind?
- id: symbols.celebration
  match: [🎉, 🥳, 🎊, 🎂, 🎁, 💃, 🕺]
  replies:
    - Ooh, a celebration! What's the occasion?
    - That looks like good news. Tell me!
    - I'm ready to cheer. What are we celebrating?
- id: symbols.sleepy
  match: [😴, 🥱, 💤, 😪]
  replies:
    - Somebody needs a pillow. Long day?
    - Rest if you can. I'll be here afterwards.
    - Sleepy, or is it my conversation?
- id: symbols.surprised
  match: [😮, 😲, 😱, 😳, 🤯, 😯, 😨, 😰, 👀, '^[\s!]*![\s!]*$']
  replies:
    - Whoa. What happened?
    - Now I'm curious. What is it?
    - That looks like a big reaction. Tell me.
- id: symbols.smiling
  match: [😊, 🙂, 😀, 😃, ☺, 😇, 😉, 😎, 👋, '[:;]-?\)']
  replies:
    - Hello to that friendly face. How's your day going?
    - Smiling right back, as far as a beak allows.
    - Good to see you. What's on your mind?
- id: symbols.puzzled
  match: [🤔, 😕, 🤨, 🧐, 🤷, ❓, '\?']
  replies:
    - You look puzzled. Ask away, and I'll do my best.
    - I see a question coming. What is it?
    - Something unclear? Put it in a few words and I'll try.
- id: symbols.otherEmoji
  match: ['[\u2600-\u27bf\ud83c-\ud83e]']
  replies:
    - Nice emoji. What's the story behind it?
    - I can see the picture, but I'd love the words. What's up?
    - You'll have to give me a caption for that one.
- id: symbols.punctuation
  replies:
    - Take your time. I'm here when the words come.
    - Lost for words? Start anywhere.
    - I'm listening, whenever you're ready.
