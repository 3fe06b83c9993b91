- id: friends.none
  patterns:
    - i have no friends
    - i don't have any friends
    - nobody wants to be my friend
    - i don't have many friends
    - i wish i had friends
    - i no get friend
    - i have no close friends
    - i don't know anyone here
    - i'm friendless
    - i have no social life
    - i've never had a best friend
    - i don't have real friends
    - i always sit alone at school
    - i lost all my friends
  replies:
    - That's lonely, and it's much more common than it looks. Is there anyone you'd like to know better?
    - I'm sorry. It doesn't mean anything's wrong with you. Is there someone you see around who seems nice?
    - That's hard. Friendship is mostly luck and repetition. Is there anyone you get on with, even slightly?
  followUp:
    yes:
      - text: That's all you need to start. Could you ask them one question next time you meet?
        followUp:
          yes:
            - Good. Then remember the answer and mention it later. That's how it begins.
          no:
            - A smile and a hello will do for now. Familiar faces turn into friends slowly.
          unsure:
            - A smile and a hello will do for now. Familiar faces turn into friends slowly.
    no:
      - Then go where the same people gather each week, like a club, a choir or a team. Doing something side by side makes talking easy.
    unsure:
      - Then go where the same people gather each week, like a club, a choir or a team. Doing something side by side makes talking easy.
    other:
      - Start with a hello and one question. They may be hoping for a friend too.

- id: friends.make
  repeatable: true
  patterns:
    - how do i make friends
    - i want to make new friends
    - how can i meet people
    - it's hard to make friends
    - tips for making friends
    - how do i get people to like me
    - how do i make friends in a new place
    - how can i be more social
    - how do i become popular
    - i want to meet new people
    - how do adults make friends
    - how can i be a good friend
    - how do i fit in
    - i need more friends
  replies:
    - Turn up at the same place regularly. People grow fond of faces they keep seeing.
    - Ask about them, remember the answer, and bring it up next time. It's nearly magic.
    - Be the one who suggests something, even just a walk. Most people are waiting to be asked.

- id: friends.good
  negatedIntent: friends.none
  patterns:
    - i have great friends
    - i love my friends
    - my best friend is amazing
    - i have a best friend
    - my friends are so funny
    - we've been friends since childhood
    - my friend helped me today
    - i'm lucky to have my friends
    - my friend surprised me
    - my padi na correct person
    - my friends always support me
    - i have a few close friends
    - my bestie is the best
    - i have a lot of friends
  replies:
    - Good friends make everything lighter. How did you meet?
    - That's something to treasure. How did it start?
    - Lucky you, and I suspect lucky them. Where did you meet?
  followUp:
    choices:
      - keywords: [school, college, class, university]
        replies:
          - Surviving lessons together is a strong glue.
    other:
      - Funny how the important people turn up in such ordinary ways.

- id: friends.hangingOut
  patterns:
    - i'm hanging out with friends
    - i am with my friends
    - i'm meeting a friend later
    - i went out with my friends
    - my friend is coming over
    - i spent the day with friends
    - i like hanging out with my friends
    - i'm at my friend's place
    - i dey with my guys
    - we had a game night
    - i'm having lunch with a friend
    - i am chatting with my friends
    - we're having a sleepover
    - i'm going out with friends tonight
    - i had a great time with my roommates last night
    - just hanging out with some friends
    - i hung out with my friends yesterday
    - i'm going to see my friends this weekend
    - i love spending time with my friends
  replies:
    - Time with friends is never wasted. What do you usually get up to together?
    - That's good for the soul. What's your favourite thing to do together?
    - Nice! What does a good time with them look like?
  followUp:
    choices:
      - keywords: [talk, gist, chat, nothing]
        replies:
          - The sign of real friends. No activity required.
    other:
      - Sounds like fun. With the right people nearly anything is.

- id: friends.fight
  patterns:
    - i had a fight with my friend
    - my best friend is mad at me
    - my friend and i argued
    - i fell out with my friend
    - my friend isn't talking to me
    - i'm angry at my friend
    - me and my friend quarrel
    - my friend upset me
    - i lost my best friend over an argument
    - my friend said something hurtful
    - we are not friends anymore
    - my friend blocked me
    - i offended my friend
    - my friend is annoying me
    - my best friend stopped talking to me
    - i had an argument with my best friend
    - i'm mad at my friend
  replies:
    - text: Trouble with a friend can hurt as much as any heartbreak. Do you want to patch it up?
      suggestions: [Yes, I'm not sure]
    - Oh, that's a horrible feeling. Is it a friendship you want to keep?
    - I'm sorry. It only stings because they matter. Would you like to mend it?
  followUp:
    yes:
      - text: Then someone has to go first. Could you send a short message?
        followUp:
          yes:
            - Try "I don't like how we left things. Can we talk?" Then listen before you explain.
          no:
            - Give it a day or two, then. Good friendships can stand a pause.
          unsure:
            - Give it a day or two, then. Good friendships can stand a pause.
    no:
      - That's your call, and it's all right to be sad about it anyway.
    unsure:
      - You needn't decide while it's sore. See whether you miss them in a few days.
    other:
      - You needn't decide while it's sore. See whether you miss them in a few days.

- id: friends.betrayed
  patterns:
    - my friend betrayed me
    - my friend lied to me
    - my friend told everyone my secret
    - i have fake friends
    - my friends talk behind my back
    - i feel betrayed
    - my friend is using me
    - i was stabbed in the back
    - someone i trusted deceived me
    - my friend is toxic
    - my friend only calls when she needs something
    - i can't trust my friends
    - my friend is jealous of me
    - someone lied to me
    - my friend let me down
    - all my friends are fake
    - my best friend betrayed me
    - my friend has been lying to me
  replies:
    - That cuts deep, because you gave them your trust. It wasn't foolish of you to give it.
    - I'm sorry. You deserve better from people close to you. It's fine to step back while you see what they do next.
    - Ouch. You can ask them about it plainly, once. How they answer will tell you a lot.

- id: friends.leftOut
  patterns:
    - i feel left out
    - my friends ignore me
    - i wasn't invited
    - my friends went out without me
    - they excluded me
    - i don't fit in
    - my friends have forgotten me
    - i'm always the one who texts first
    - my friend replaced me
    - i feel like an outsider
    - nobody replies to my messages
    - my friends cancelled on me
    - i feel rejected
    - i'm the third wheel
    - i don't belong here
    - i feel ignored
    - my friend forgot about our plans
    - my friends left me out
    - my friends never invite me
    - my friend is ignoring me
  replies:
    - That's a sharp little pain, and nearly everyone knows it. Try reaching out to just one person. Groups are careless in ways people aren't.
    - I'm sorry. It hurts to feel like an afterthought. Put your effort where some comes back.
    - Ouch. It's often thoughtlessness more than dislike, but it stings the same. You deserve to be wanted around.

- id: friends.drifting
  patterns:
    - i miss my friends
    - my best friend moved away
    - we've grown apart
    - i lost touch with my friends
    - my friends are all busy now
    - i haven't seen my friends in ages
    - my friend is leaving
    - all my friends have relocated
    - should i message an old friend
    - i miss my best friend
    - my friends all got married
    - we don't talk like we used to
    - my friend is travelling abroad for good
    - my old friends are far away
  replies:
    - Life does scatter people. A voice note out of the blue is nearly always welcome, however long it's been.
    - That's a quiet sort of sadness. Send them a memory you share. It's an easy way back in.
    - It's hard when the easy everyday closeness goes. Good friendships can live on surprisingly little, if someone keeps watering.

- id: friends.new
  patterns:
    - i made a new friend
    - i met someone cool today
    - i made friends in class
    - i met an old friend today
    - i reconnected with a friend
    - i'm making new friends
    - someone invited me to hang out
    - i ran into my old classmate
    - i met some nice people
    - i joined a club
    - i got a call from an old friend
    - i talked to someone new today
    - i have a new friend at work
    - i met my childhood friend
  replies:
    - That's lovely. A good connection can brighten a whole week.
    - Oh, nice! Follow it up soon, while it's warm.
    - I'm glad. It's good to have more people in your corner.

- id: friends.helping
  patterns:
    - my friend is sad
    - how do i help my friend
    - my friend is going through a hard time
    - i'm worried about my friend
    - how can i cheer up my friend
    - my friend is depressed
    - my friend just got dumped
    - my best friend is stressed
    - my friend has been acting distant
    - how do i support someone
    - my friend keeps crying
    - my friend failed her exam
    - my sister is feeling down
    - my friend has a problem
  replies:
    - They're lucky you noticed. Ask how they really are, then listen without fixing. If you fear for their safety, bring in someone who can help.
    - That's kind of you. Company helps more than advice, so a walk or a shared meal is a good start.
    - You don't need the right words. Keep checking in, and don't carry it all by yourself.

- id: friends.peerPressure
  patterns:
    - my friends are pressuring me
    - how do i say no
    - my friends want me to drink
    - i'm a people pleaser
    - i can't say no to people
    - my friends are a bad influence
    - how do i handle peer pressure
    - people take advantage of me
    - how do i set boundaries
    - they laugh at me for refusing
    - i always put others first
    - how do i stand up for myself
    - my friends want me to do something wrong
    - i care too much what people think
  replies:
    - It's hard when you want to be liked. A short, friendly "no, not for me" works best, because reasons invite arguments.
    - Try "let me think about it" to buy yourself time. People worth keeping can survive a no.
    - Practise on something small first. The guilt fades much faster than the resentment would.

- id: friends.apologise
  patterns:
    - how do i apologise
    - i need to say sorry to someone
    - how do i make up with her
    - should i apologize first
    - how can i get him to forgive me
    - what's a good way to say sorry
    - i owe someone an apology
    - she won't accept my apology
    - how do i fix things with my friend
    - i want to make peace
    - help me write an apology
    - how do i beg my friend
    - i want to make amends
    - how do i win back their trust
  replies:
    - Name what you did, say you're sorry, and say what you'll do differently. Stop before the word "but".
    - Simple is best. "I was wrong, and I'm sorry I hurt you." Then give them time.
    - Going first takes courage. Do it in person if you can, and let your next few weeks back it up.

- id: friends.forgive
  patterns:
    - should i forgive him
    - how do i forgive someone
    - i can't forgive her
    - i'm holding a grudge
    - i want revenge
    - how do i let go of resentment
    - should i give them a second chance
    - i can't forget what they did
    - he apologised but i'm still hurt
    - i want to get back at them
    - is it okay not to forgive
    - how do i let go of the past
    - i hate him for what he did
    - i hate her so much
  replies:
    - That must have really hurt. Letting go is for your own peace, and it doesn't mean trusting them again.
    - There's no deadline on it. Watch what they do more than what they say, and look after yourself meanwhile.
    - It's natural to still feel it. Try writing them the letter you'll never send. It takes some of the heat out.

- id: friends.neighbours
  patterns:
    - my neighbours are noisy
    - my neighbor is annoying
    - the people next door play loud music
    - i had a quarrel with my neighbour
    - my neighbour's dog keeps barking
    - it's so noisy here
    - my neighbours are nosy
    - my neighbour's generator is loud
    - there's too much noise outside
    - the people upstairs are so loud
    - my compound people get wahala
    - my street is very noisy
    - i can't stand my neighbours
    - someone is drilling next door
  replies:
    - It's hard when you can't get peace in your own place. A friendly word at a calm time works better than one in the moment.
    - Ugh. Living near people is a test nobody signs up for. If others are bothered too, speak up together.
    - That would fray anyone. I hope you get a quiet hour soon.
