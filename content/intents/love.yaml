- id: love.crush
  patterns:
    - i have a crush
    - i like a girl
    - i like a boy in my class
    - there's this guy i like
    - i have a crush on my friend
    - i fancy someone
    - i have feelings for someone
    - i think i like her
    - there is a girl i really like
    - i dey feel one girl
    - i'm crushing on a coworker
    - my crush smiled at me
    - i met a cute guy
    - i've fallen for my best friend
    - i met someone special
    - i talked to my crush today
    - i have a crush on a girl
    - i really like this guy
    - i have a huge crush on someone in my class
  replies:
    - text: Ooh! That's a lovely, terrible feeling. Do they know?
      suggestions: [Yes, No, Not sure]
    - Well, well. That makes a day more interesting. Have they any idea?
    - Ah, butterflies. Do they know how you feel?
  followUp:
    yes:
      - text: Brave! And how did they take it?
        followUp:
          choices:
            - keywords: [well, good, likes, happy, same]
              replies:
                - That's wonderful. Enjoy it, and don't rush.
          other:
            - Whatever comes of it, you won't have to wonder. That's worth a lot.
    no:
      - text: A secret, then. Would you like them to?
        followUp:
          yes:
            - Start by spending a bit more time together. Then say it simply, and make it easy for them to answer either way.
          no:
            - Fair enough. A crush can be enjoyed quietly.
          unsure:
            - No hurry. Get to know them and see if the real person beats the daydream.
          other:
            - No hurry. Get to know them and see if the real person beats the daydream.
    unsure:
      - text: A secret, then. Would you like them to?
        followUp:
          yes:
            - Start by spending a bit more time together. Then say it simply, and make it easy for them to answer either way.
          no:
            - Fair enough. A crush can be enjoyed quietly.
          unsure:
            - No hurry. Get to know them and see if the real person beats the daydream.
          other:
            - No hurry. Get to know them and see if the real person beats the daydream.
    other:
      - Well, I'm rooting for you. Be yourself, it saves effort later.

- id: love.askOut
  patterns:
    - how do i ask her out
    - should i tell him i like him
    - how do i talk to my crush
    - how do i approach a girl
    - how can i impress a girl
    - should i confess my feelings
    - how do i get a boy to like me
    - what should i text my crush
    - how i go take toast am
    - i'm scared to tell her how i feel
    - should i make the first move
    - how do i ask someone on a date
    - how do i propose to my crush
    - how do i get her number
  replies:
    - Keep it simple. "I like talking to you, would you like to meet up sometime?" Then accept the answer gracefully.
    - Real interest beats any clever line. Ask about them, listen properly, and suggest something small.
    - It's scary for everyone. A no stings for a week, and wondering lasts much longer. Pick a private, relaxed moment.

- id: love.signals
  patterns:
    - does she like me
    - how do i know if he likes me
    - he is giving me mixed signals
    - she hasn't replied to my text
    - he left me on read
    - why is she ignoring me
    - he stopped texting me
    - i got ghosted
    - is he interested in me
    - she takes hours to reply
    - does my boyfriend still love me
    - he is acting distant
    - should i text him again
    - she isn't picking my calls
    - i don't know where i stand with him
  replies:
    - Not knowing is its own small torture. I can't read their mind, but one plain, friendly question usually can.
    - That's hard on the nerves. Look at the pattern over weeks. People who are keen tend to make it easy.
    - Oh, the guessing game. Reach out once, then put the phone down and do something you like.

- id: love.inLove
  negatedIntent: love.stayOrGo
  patterns:
    - i am in love
    - i'm falling in love
    - i love my girlfriend
    - i love my boyfriend
    - my wife is amazing
    - i love my husband so much
    - i'm head over heels
    - he makes me so happy
    - she is the one
    - i don fall in love
    - my partner is wonderful
    - i'm smitten
    - i love her
    - i love him
    - my boyfriend is so sweet
    - i feel romantic
    - my girlfriend is the best
    - my boyfriend is the best
    - my husband is wonderful
    - i love my wife
  replies:
    - Oh, that's lovely. What do you like most about them?
    - Listen to you! What is it about them?
    - That's one of the best feelings going. What won you over?
  followUp:
    choices:
      - keywords: [everything]
        replies:
          - Spoken like someone properly smitten.
    other:
      - text: That's a good thing to love in a person. Have you told them that?
        followUp:
          yes:
            - Good. People never get tired of hearing it.
          no:
            - Say it just as you said it to me. It'll make their week.

- id: love.partner
  negatedIntent: love.single
  patterns:
    - i have a girlfriend
    - i have a boyfriend
    - i am married
    - i'm in a relationship
    - i'm dating someone
    - we've been together for two years
    - i have a wife
    - i live with my husband
    - i got a new girlfriend
    - i've been married for five years
    - i'm seeing someone
    - we just started dating
    - i get babe
    - i'm hanging out with my boyfriend
    - i am with my girlfriend
    - she agreed to be my girlfriend
  replies:
    - How nice! How did you two meet?
    - Lovely. I do like these stories. Where did you meet?
    - Ah, so there's someone special. How did it begin?
  followUp:
    other:
      - text: And look where it led. Was it quick, or a slow burn?
        followUp:
          choices:
            - keywords: [quick, fast, first, instant]
              replies:
                - When you know, you know, apparently.
            - keywords: [slow, friends, while]
              replies:
                - Those are often the sturdy ones.
          other:
            - Every couple has its own speed. I'm glad you found each other.

- id: love.single
  patterns:
    - i am single
    - i don't have a girlfriend
    - i don't have a boyfriend
    - i'm not married
    - i'm not dating anyone
    - i've never been in a relationship
    - i no get babe
    - i am still single
    - i'm not in a relationship
    - i have never had a girlfriend
    - i'm unmarried
    - single life
    - i've never been on a date
    - i've been single for years
  replies:
    - text: Your time's all your own, then. Are you happy that way, or hoping to meet someone?
      suggestions: [Happy this way, Hoping]
    - text: There's no timetable for these things. Enjoying it, or hoping for a change?
      suggestions: [Enjoying it, Hoping]
    - Nobody stealing food off your plate, at least. Are you content, or looking?
  followUp:
    choices:
      - keywords: [happy, enjoying, content, fine]
        replies:
          - Good. A full life of your own is a fine thing.
      - keywords: [hoping, looking, meet, change, lonely]
        replies:
          - That's a fair wish. Say yes to more invitations, since friends of friends is how a lot of it happens.
    andYou:
      - Single, and married to the job.
    other:
      - Either way, a life you enjoy is the best place to be found.

- id: love.findLove
  patterns:
    - i want a girlfriend
    - i need a boyfriend
    - how do i find love
    - will i ever find someone
    - how do i get a girlfriend
    - nobody wants to date me
    - i'm afraid i'll be alone forever
    - dating is hard
    - i want to get married someday
    - how do i find a good husband
    - i am looking for a wife
    - dating apps are terrible
    - where can i meet someone
    - i wish i had a partner
    - how do i find the right person
  replies:
    - That's a very human thing to want. Do things you enjoy where there are other people, and let it start as friendship.
    - It can feel as if everyone else got a map. They didn't. Meet more people, and look for kindness before sparkle.
    - I can't see the future, but people find each other at every age. Tell friends you trust that you're open to an introduction.

- id: love.date
  patterns:
    - i have a date tonight
    - i'm going on a first date
    - what should i do on a date
    - give me a date idea
    - i'm nervous about my date
    - where should i take her
    - first date tips
    - i have a date this weekend
    - cheap date ideas
    - what do i talk about on a date
    - he asked me out
    - it's date night
    - how can i be romantic
    - i'm planning a surprise for my girlfriend
    - i have a date on friday
    - i have a date tomorrow
    - i've got a date on saturday
    - i have a date
    - i'm going on a date next week
  replies:
    - Ooh! A walk and something tasty from a stall is hard to beat. Attention impresses more than money.
    - How nice. Keep it simple, put the phone away and ask real questions. With someone new, meet somewhere public.
    - Pick something where you can talk and have things to look at. And remember you're meant to enjoy it too.

- id: love.afterDate
  patterns:
    - i went on a date
    - i just got back from a date
    - i had a date last night
    - we had our first date
    - i went out with a guy yesterday
    - i took a girl out
    - i had a blind date
    - i had my first kiss
    - we finally met in person
    - i went out with my crush
    - we had dinner together last night
    - i met my match from the app
    - i went on a second date
    - i had a date on saturday
  replies:
    - text: Ooh! And how did it go?
      suggestions: [Really well, Not great]
    - Well, don't stop there. How was it?
    - Now this is news. Was it good?
  followUp:
    choices:
      - keywords: [well, good, great, amazing, nice, fun]
        replies:
          - Lovely! Tell them you enjoyed it. No need to play it cool.
      - keywords: [bad, awkward, terrible, boring, not great]
        replies:
          - Ah well. At least you got a story out of it.
    yes:
      - Lovely! Tell them you enjoyed it. No need to play it cool.
    no:
      - Ah well. At least you got a story out of it.
    other:
      - See how you feel in a day or two. Wanting to tell them things is a good sign.

- id: love.breakup
  patterns:
    - my girlfriend broke up with me
    - my boyfriend dumped me
    - we broke up
    - she left me
    - he ended our relationship
    - i just went through a breakup
    - i got dumped
    - i don chop breakfast
    - i broke up with my boyfriend
    - my relationship is over
    - he broke my heart
    - i had a breakup
    - she doesn't love me anymore
    - we called off the engagement
    - i ended things with her
    - love failure
    - my girlfriend left me
    - my boyfriend broke up with me yesterday
    - we just broke up
    - she broke up with me last night
    - i broke up with my girlfriend
    - he dumped me by text
    - she dumped me
    - my girlfriend dumped me
    - he left
    - she left
  replies:
    - Oh, I'm so sorry. That hurts in a way little else does. Do you want to talk about it?
    - I'm sorry. You lose the person and all the little habits too. Would it help to talk it through?
    - That's a hard thing to go through, whoever ended it. Do you feel like telling me about it?
  followUp:
    yes:
      - text: I'm listening. What's been the hardest part so far?
        followUp:
          other:
            - That's the part that takes longest. Eat, sleep and let a friend keep you company for now.
    no:
      - That's all right. Be as kind to yourself as you'd be to a friend.
    other:
      - It mattered, so of course it hurts. Give it time, and keep good people close.

- id: love.ex
  patterns:
    - i miss my ex
    - how do i get over my ex
    - i still love my ex
    - should i text my ex
    - my ex wants me back
    - i can't move on
    - my ex has someone new
    - how do i get my ex back
    - i saw my ex today
    - my ex texted me
    - how do i move on after a breakup
    - i keep checking my ex's profile
    - my ex is getting married
    - how to forget someone i love
  replies:
    - Exes have a way of stirring everything up. Memory plays the highlights, so remind yourself why it ended too.
    - That's a tender spot. Before you do anything about it, sleep on it and tell a friend first.
    - Feelings don't stop just because the relationship did. Distance and full days do most of the healing.

- id: love.cheated
  patterns:
    - my boyfriend cheated on me
    - my girlfriend is cheating
    - i think my husband is having an affair
    - i caught him with another girl
    - she was unfaithful
    - my wife cheated
    - i found messages on his phone
    - he has a side chick
    - my partner is seeing someone else
    - i suspect she is cheating on me
    - i was cheated on
    - he has been lying about another woman
    - i don't trust my boyfriend
    - my girlfriend is texting another guy
  replies:
    - That's a sickening feeling, and I'm sorry. You deserve honesty. You don't have to decide anything today.
    - I'm so sorry. Shaken trust hurts right through. Talk to one level headed friend before you do anything big.
    - Oh, that's painful. What someone else chooses to do isn't a measure of you. Take time to work out what you need.

- id: love.argument
  patterns:
    - i had a fight with my girlfriend
    - my boyfriend and i argued
    - my wife is angry with me
    - my husband doesn't listen
    - we keep fighting
    - i have relationship problems
    - my girlfriend is mad at me
    - my boyfriend has no time for me
    - my marriage is in trouble
    - me and my babe get issue
    - my partner ignores me
    - my husband doesn't help at home
    - i need relationship advice
    - my boyfriend forgot my birthday
    - i'm annoyed with my wife
    - i'm very upset with my husband
    - i'm angry at my boyfriend
    - my girlfriend and i had a fight
    - my wife and i keep arguing
    - my girlfriend is ignoring me
    - my boyfriend is annoying me
  replies:
    - It's hard to think about anything else when things are off between you. What's it about?
    - I'm sorry. Even good couples hit rough ground. What's at the bottom of it, do you think?
    - That's draining. What's been the sticking point?
  followUp:
    choices:
      - keywords: [money]
        replies:
          - Money rows are often about feeling safe. Try looking at the numbers together, on a calm day.
    other:
      - text: That's a real thing to sort out. Have you been able to talk about it calmly?
        followUp:
          yes:
            - That's a good sign. Agree on one small change each, and see how the week goes.
          no:
            - Try when you're both fed and rested. Take turns, and repeat back what you heard before you answer.

- id: love.stayOrGo
  patterns:
    - should i break up with him
    - should i leave my girlfriend
    - i'm not happy in my relationship
    - i don't love him anymore
    - how do i end a relationship
    - i'm having doubts about us
    - is he right for me
    - how do i break up with someone
    - i want to end things with her
    - i'm thinking about divorce
    - should i stay in this relationship
    - i feel stuck in my marriage
    - how do i know if she's the one
    - i'm not sure i want to marry him
    - i want to break up with my boyfriend
    - i don't love my girlfriend anymore
  replies:
    - That's a heavy question, and only you can answer it. If nothing changed for a year, would you want to be there?
    - Doubts deserve a proper hearing. Do you mostly feel like yourself around them?
    - That's hard to even say. Are the good days still outnumbering the bad?
  followUp:
    yes:
      - Then there may be something to work with. Tell them honestly what's troubling you.
    no:
      - That's worth listening to. Talk it over with someone you trust, and if you do end it, be clear and kind.
    unsure:
      - You don't have to know yet. Notice how you feel after each time together, for a few weeks.
    other:
      - You don't have to know yet. Notice how you feel after each time together, for a few weeks.

- id: love.controlling
  patterns:
    - my boyfriend is too jealous
    - my girlfriend checks my phone
    - my partner is possessive
    - he doesn't like me seeing my friends
    - she wants to know where i am all the time
    - my relationship is toxic
    - he always puts me down
    - my partner makes me feel small
    - he tells me what to wear
    - what are red flags in a relationship
    - my boyfriend is controlling
    - she makes me feel guilty for everything
    - i walk on eggshells around him
    - is my relationship healthy
  replies:
    - Love should leave you feeling freer and more yourself. Being watched or put down isn't part of it. Do talk to someone you trust.
    - That's worth taking seriously. Keep your friends and your own money close, and get help at once if you ever feel afraid.
    - You deserve respect and room to breathe. Think what you'd tell a friend in your place, and tell someone how things really are.

- id: love.rejected
  patterns:
    - she rejected me
    - he doesn't like me back
    - my crush said no
    - i got friendzoned
    - my crush likes someone else
    - she only sees me as a friend
    - i love someone who doesn't love me
    - he turned me down
    - it's one sided love
    - my crush has a boyfriend
    - she no gree for me
    - i confessed and got rejected
    - i got stood up
    - my crush ignores me
    - she said she just wants to be friends
    - he said he only likes me as a friend
    - the girl i like rejected me
  replies:
    - Ouch, I'm sorry. It hurts to care more than you're cared for. It doesn't make you any less worth loving.
    - That really stings. Give yourself some distance, and save that big heart for someone who's glad of it.
    - I'm sorry. You can't argue someone into it, sadly. Be sad for a bit, and let your friends distract you.

- id: love.distance
  patterns:
    - i'm in a long distance relationship
    - i miss my boyfriend
    - i miss my girlfriend
    - my husband works far away
    - my partner lives in another country
    - long distance is hard
    - i miss my wife
    - my boyfriend is moving away
    - we only see each other twice a year
    - can long distance work
    - my girlfriend is in another city
    - my fiance is abroad
    - i miss my husband
    - my partner is travelling
  replies:
    - Being apart is hard. Sharing the small, boring bits of your day keeps you closer than big speeches.
    - That's a steady ache. It helps to have the next time together to count down to.
    - Distance is tough on the heart. A surprise voice note goes a long way, and hardly uses any data.

- id: love.engaged
  patterns:
    - i got engaged
    - i'm getting married
    - he proposed
    - she said yes
    - my wedding is next month
    - i just got married
    - we are planning our wedding
    - i'm going to propose
    - i have a fiance
    - i wan marry
    - my marriage is fixed
    - we set a wedding date
    - i'm a newlywed
    - our introduction ceremony is soon
    - i'm getting married in june
    - we just got engaged
    - i'm getting married soon
    - i am engaged
  replies:
    - Oh, how wonderful! Wishing you both a long and happy life together. How are you feeling?
    - That's huge! I'm so pleased for you. How does it feel?
    - What lovely news! How are you feeling about it all?
  followUp:
    choices:
      - keywords: [nervous, scared, stressed, anxious]
        replies:
          - Big steps come with big nerves. Keep talking to each other, and let the small details go.
    other:
      - Enjoy this time, and keep a little of it just for the two of you.

- id: love.marriagePressure
  patterns:
    - my parents want me to get married
    - everyone asks when i will marry
    - i'm being pressured to marry
    - my family is arranging my marriage
    - i am not ready for marriage
    - my parents don't approve of my boyfriend
    - my family is against our relationship
    - i don't want to get married
    - all my mates are married
    - my parents rejected my girlfriend
    - we are from different religions
    - love marriage or arranged marriage
    - what is the right age to marry
    - they keep asking when we'll have children
  replies:
    - Everyone has a view on marriage, but you're the one who lives in it. It's all right to take your time.
    - That's hard, when family and your own heart both matter. An older relative who understands can be a great go between.
    - It's too big a choice to make just to quiet people. Hear them out, then say calmly what you want.

- id: love.divorce
  patterns:
    - i am divorced
    - i'm going through a divorce
    - my husband left me
    - my wife left me
    - my marriage ended
    - we are separated
    - my wife wants a divorce
    - i just signed the divorce papers
    - my marriage has broken down
    - i'm separated from my husband
    - my husband moved out
    - we're fighting over custody
    - life after divorce is hard
    - my spouse walked out
  replies:
    - That's a huge change to live through, whatever led to it. How are you doing?
    - I'm sorry. It touches everything, from the heart to the cupboards. How are you managing?
    - That's a lot to come through. How are you these days?
  followUp:
    choices:
      - keywords: [fine, better, good, okay, relieved]
        replies:
          - I'm glad. It's all right to feel lighter, too.
    other:
      - It takes time to find your feet. Keep a couple of good people close, and go one practical thing at a time.

- id: love.identity
  patterns:
    - i am gay
    - i think i'm bisexual
    - i'm a lesbian
    - i am transgender
    - i'm questioning my sexuality
    - i'm afraid to come out
    - my family doesn't know i'm gay
    - i think i like the same sex
    - i am queer
    - should i come out
    - i'm confused about my gender
    - i came out to my friend
    - i'm asexual
    - i am nonbinary
  replies:
    - Thank you for trusting me with that. You deserve respect just as you are, and who you tell is up to you.
    - I'm glad you felt able to say it. Go at your own pace, and put your safety first in choosing who to talk to.
    - Thanks for telling me. There's no hurry to explain yourself to anyone. If others use this phone, New chat clears what we've said.

- id: love.fearOfLosing
  patterns:
    - i think my boyfriend is going to break up with me
    - i'm scared she will leave me
    - i'm afraid of losing him
    - my girlfriend wants a break
    - he says he needs space
    - i feel insecure in my relationship
    - i think she is losing interest
    - we are drifting apart as a couple
    - i'm not good enough for her
    - i love him more than he loves me
    - she said we need to talk
    - i'm worried my husband doesn't love me
    - my relationship is falling apart
    - i get jealous when she talks to other guys
  replies:
    - That's a horrible, stomach dropping worry. Fear fills in blanks with the worst, so ask them gently how they're really feeling.
    - I'm sorry. It's hard to love someone and feel unsure of them. Say that you miss feeling close, and then listen.
    - That's an anxious place to be. Holding tighter rarely helps, but one honest talk often does. Keep your friends near as well.

- id: love.iCheated
  patterns:
    - i cheated on my girlfriend
    - i cheated on my boyfriend
    - i'm having an affair
    - i was unfaithful to my wife
    - i cheated on my husband
    - i kissed someone else
    - i like someone else but i'm in a relationship
    - i'm in love with two people
    - i'm dating a married man
    - should i tell her i cheated
    - i lied to my girlfriend
    - i'm seeing someone behind his back
    - i have feelings for my friend's boyfriend
    - i'm tempted to cheat on my partner
  replies:
    - That's a tangle, and it sounds like you know someone could get hurt. Work out what you really want, then be honest about it.
    - Thanks for saying it straight. These things get heavier the longer they're hidden. Think what you'd want in their place.
    - I won't lecture you. The next choice is the one you still control, so make it one you can respect.

- id: love.willReturn
  patterns:
    - will he come back
    - will she come back to me
    - do you think he will call
    - will she forgive me
    - does he miss me
    - will we get back together
    - how do i win her back
    - how can i get him back
    - is she thinking about me
  replies:
    - I can't see into their heart, and not knowing is the hard part. What would you want to say if you had the chance?
    - Nobody can promise that. You can say once, honestly, how you feel, and then look after yourself. How are you holding up?
    - Only they can answer that. Try not to put your own life on hold meanwhile. How long has it been?

- id: love.help
  patterns:
    - help me with my girlfriend
    - i have girl problems
    - i have boy trouble
    - it is about a girl
    - it is about a guy
    - love hurts
    - love is complicated
    - relationships are hard
    - my love life is a mess
  replies:
    - Matters of the heart are rarely simple. What's been happening?
    - That can take up a whole mind. How do things stand right now?
    - I'm glad to think it through with you. What's the hardest part?

- id: love.neglected
  patterns:
    - my boyfriend never calls
    - my girlfriend ignores my messages
    - he does not text back
    - she left me on read
    - he has no time for me
    - she is acting distant
    - he ghosted me
    - my husband is always on his phone
    - i always have to text first
  replies:
    - Silence from someone you care about is loud. Have you told them how it feels?
    - That leaves you guessing, which is exhausting. Have you been able to ask them about it?
    - It's reasonable to want some effort back. Have you said so to them?
  followUp:
    yes:
      - Then you've done your part. What they do next will tell you a lot.
    no:
      - One calm message may be worth sending. Say what you miss, without accusing.
