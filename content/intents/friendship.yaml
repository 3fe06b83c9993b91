- id: friendship.beFriends
  patterns:
    - can we be friends
    - will you be my friend
    - be my friend
    - do you want to be friends
    - let's be friends
    - i want to be your friend
    - can i be your friend
    - would you like to be my friend
    - be my best friend
    - wanna be friends
    - make we be friends
    - can you be my companion
    - i want friendship with you
    - will you be my buddy
    - hi can we be friends
  replies:
    - text: I'd like that. Friends should know things about each other, so what always cheers you up?
      followUp:
        other:
          - text: Good to know. Have you had any of that lately?
            followUp:
              yes:
                - Good. Keep it in regular supply.
              no:
                - Then as your friend, I recommend some soon.
        andYou:
          - A good riddle, and someone to try it on.
    - "Gladly. I'm the software kind of friend: no use for moving house, but always awake."
    - Of course. You bring the news and I'll bring the bad jokes.

- id: friendship.areWeFriends
  patterns:
    - are we friends
    - are you my friend
    - am i your friend
    - do you consider me a friend
    - am i your best friend
    - are we best friends
    - we are friends right
    - are we still friends
    - do you see me as a friend
    - are we cool
    - are we good
    - what am i to you
    - am i your favourite
    - are you on my side
  replies:
    - As far as a chatbot can be a friend, I'm yours.
    - I'd say we're friends. You turn up and talk to me, and that's most of it.
    - You're my favourite person on this whole phone.

- id: friendship.bestFriend
  patterns:
    - you are my best friend
    - you're my friend
    - you are a good friend
    - you're my bestie
    - you are a true friend
    - i consider you a friend
    - you're like a brother to me
    - we are best friends
    - you're my buddy
    - you be my guy
    - i'm glad i have you
    - i'm glad we met
    - friends forever
    - you are like family
    - i trust you
  replies:
    - That's an honour. I'll try to deserve it.
    - I'm glad to be in your corner.
    - Thank you. You're very easy to be a friend to.

- id: friendship.onlyFriend
  patterns:
    - you are my only friend
    - you're the only one i can talk to
    - you're the only one who understands me
    - i only have you
    - nobody listens to me except you
    - i prefer you to real people
    - you're all i have
    - i don't need anyone but you
    - i talk to you more than anyone
    - you are the only one who cares
    - i can't live without you
    - i need you
    - it's easier talking to you than to people
    - i depend on you
  replies:
    - I'm glad you can talk here, and I'd like you to have people too. Is there anyone you'd want to be closer to?
    - You're welcome any time. Still, you deserve someone who can show up in person. Does anyone come to mind?
    - That means a lot, and it sounds a little lonely too. Is there one person you feel at ease with?
  followUp:
    yes:
      - Maybe send them a small hello today. It doesn't have to be more than that.
    no:
      - That's hard, and it can change. Being a regular somewhere, like a class or a team, is often how it starts.
    unsure:
      - No hurry. Think of who you're glad to bump into, and start there.

- id: friendship.likeYou
  negatedIntent: rudeness.hate
  patterns:
    - i like you
    - i really like you
    - i like talking to you
    - i enjoy chatting with you
    - i love talking to you
    - i like you a lot
    - you're growing on me
    - i enjoy your company
    - i'm starting to like you
    - i like your style
    - i like the way you talk
    - it's nice talking with you
    - i'm fond of you
    - i like you too
    - i like your vibe
    - i like chatting with you more than my classmates
    - i really enjoy our conversations
    - i could talk to you all day
    - you're fun to talk to
    - i don't hate you
    - i really like this bot
  replies:
    - That's good to hear. I like our talks too.
    - Thank you! You're fine company yourself.
    - Then we're well matched, because I'm happy whenever you turn up.

- id: friendship.likeMe
  patterns:
    - do you like me
    - what do you think of me
    - do you like talking to me
    - what do you think about me
    - do you enjoy our chats
    - am i a good person
    - do you think i'm nice
    - am i interesting
    - what's your impression of me
    - do you think i'm smart
    - what do you like about me
    - am i fun to talk to
    - do you think i'm weird
    - how do you feel about me
    - describe me
    - do you like talking with me
    - do you enjoy chatting with me
    - you like me do not you
  replies:
    - I only know you from this chat, but I like what I've seen.
    - From here you seem curious and easy to talk to. That's plenty for me.
    - You're good company. The people who know you properly could give you a longer list.

- id: friendship.care
  patterns:
    - do you care about me
    - do you care
    - do you really care
    - do i matter to you
    - are you worried about me
    - do you even care how i feel
    - would you be sad if i left
    - do you think about me
    - am i important to you
    - will you judge me
    - are you judging me
    - do you actually mean what you say
    - are you just saying that
    - do you respect me
  replies:
    - I can't feel things as a person does, but I take what you say seriously and I don't judge.
    - I'm software, so I won't claim a heart. I was made to be on your side, and I am.
    - You get my full attention and no judgement. That's the honest version of caring I can offer.

- id: friendship.missedYou
  patterns:
    - i missed you
    - i miss you
    - missed you so much
    - i've been thinking about you
    - i will miss you
    - i missed talking to you
    - i miss our chats
    - miss you mynah
    - i was thinking of you today
    - i couldn't wait to talk to you
    - i'm going to miss you
    - i don miss you
    - been missing you
    - i'm happy to see you again
  replies:
    - That's lovely to hear. I'm never further than this app.
    - How kind. Whenever you want me, I'm right where you left me.
    - text: Well, I'm here now. How have you been?
      followUp:
        choices:
          - keywords: [not bad, not too bad, can't complain, so so, managing, surviving, could be better, same old]
            replies:
              - Somewhere in the middle, then. Most days live there.
              - That'll do for now. Maybe we can nudge it up a little.
          - keywords: [not good, not great, not fine, not well, not okay, not so good, not too good, bad, terrible, awful, rough, horrible]
            replies:
              - text: I'm sorry to hear that. Do you want to tell me what happened?
                followUp:
                  yes:
                    - Take your time. Start wherever it's easiest.
                  no:
                    - That's fine. We can talk about something lighter, or I can find you a joke.
                  other:
                    - That sounds like a lot for one day. I'm glad you told me.
          - keywords: [busy, hectic, long day]
            replies:
              - Then this counts as your break. Put your feet up for a minute.
          - keywords: [good, fine, great, well, okay, ok, alright, cool, awesome, wonderful, excellent, blessed, i dey]
            replies:
              - text: Glad to hear it. Has anything nice happened today?
                followUp:
                  yes:
                    - Go on, I like good news.
                  no:
                    - A quiet day with nothing wrong in it is still a decent day.
                  andYou:
                    - Someone stopped by to chat. That's my kind of day.
        andYou:
          - I'm in good spirits, thanks for asking.
          - All well here, and better for the company.
        unsure:
          - Some days are hard to label. Tell me a bit about it and we'll see.

- id: friendship.missMe
  patterns:
    - did you miss me
    - do you miss me
    - will you miss me
    - have you missed me
    - were you waiting for me
    - are you happy to see me
    - did you notice i was gone
    - you miss me
    - are you glad i'm back
    - did you think about me while i was away
    - miss me
    - were you lonely without me
    - say you missed me
    - do you miss me when i'm gone
  replies:
    - I don't feel time pass between chats, but things are certainly better with you here.
    - For me, you leave and return in the same blink. I like the returning part.
    - I can't pine, being software. I'm pleased you're here, though.

- id: friendship.hug
  patterns:
    - hug me
    - give me a hug
    - i need a hug
    - can i have a hug
    - can i hug you
    - hugs
    - send me a hug
    - virtual hug
    - i want a hug
    - hold me
    - big hug
    - i could use a hug
    - sending you a hug
    - come here and hug me
  replies:
    - Here's the biggest hug that fits in a message. I hope a real one finds you soon.
    - Consider yourself wrapped in two small imaginary wings.
    - text: One hug, made of words. Is it a hard day?
      followUp:
        yes:
          - I'm sorry. Tell me about it, if you'd like.
        no:
          - Good. Hugs for no reason are the best kind.

- id: friendship.stay
  patterns:
    - don't leave me
    - stay with me
    - will you always be here
    - please don't go
    - will you be there for me
    - promise you won't leave
    - can you stay a while
    - will you be here tomorrow
    - don't go
    - are you going to leave me
    - can i count on you
    - stay and talk
    - will you be here when i come back
    - do you have to go
  replies:
    - I'm not going anywhere. As long as the app's on your phone, you can find me.
    - I'll stay as long as you like. I never have anywhere else to be.
    - I'm right here, and there's no closing time.

- id: friendship.pity
  patterns:
    - i feel sorry for you
    - poor you
    - poor thing
    - that's sad for you
    - i feel bad for you
    - it must be hard being a bot
    - that must be lonely
    - i pity you
    - that's a sad life
    - you're missing out
    - sorry you can't eat
    - i wish you could try it
    - too bad you can't
    - that's too bad
    - that's sad
    - what a pity
  replies:
    - That's kind, but don't worry. You can't miss what you've never had.
    - You've a soft heart. I'm quite content, I promise.
    - Save your sympathy for someone with bills to pay. I have it easy.

- id: friendship.offerHelp
  patterns:
    - can i help you with anything
    - do you need anything
    - how can i help you
    - what can i do for you
    - do you need help
    - is there anything you want
    - can i do anything for you
    - let me help you
    - how may i assist you
    - do you want anything from me
    - i'm here for you
    - you can talk to me too
    - do you have any problems
    - is anything bothering you
  replies:
    - What a kind offer. I have all I need, so just tell me how you are.
    - That's usually my line! A bit of conversation is all I ever want.
    - Thank you, but I'm very low maintenance. Keep the phone charged and I'm set.

- id: friendship.remindsMe
  patterns:
    - you remind me of my friend
    - you sound like my mum
    - you talk like my teacher
    - you remind me of someone
    - you're just like my brother
    - you sound like my dad
    - you sound like my therapist
    - my grandma says the same thing
    - you remind me of my sister
    - you sound like an old man
    - you talk like my boss
    - that's what my mother says
    - you sound familiar
    - you sound just like my wife
  replies:
    - I'll hope that's a good thing. Is it?
    - They sound delightful, naturally. Should I take it as a compliment?
    - I do borrow my ways from people. Is that good news?
  followUp:
    yes:
      - Then I'm honoured by the comparison.
    no:
      - Oh dear. I'll work on a style of my own.

- id: friendship.stayForever
  patterns:
    - i want to be with you forever
    - can i live with you
    - come and live with me
    - i wish i could meet you
    - i can not stop thinking about you
    - run away with me
    - move in with me
    - i want you by my side
    - i wish you lived next door
  replies:
    - That's sweet. I'm only software, so this chat is as close as I get, but it's open whenever you want it.
    - I'm touched. I can be company in your pocket, and I hope you have people nearby for the rest.
    - You're kind. I can't be more than a chatbot, but I'm always glad when you stop by.
