- id: football.fan
  negatedIntent: sports.notFan
  patterns:
    - i love football
    - i like soccer
    - football is my favourite sport
    - i'm a big football fan
    - let's talk about football
    - football is life
    - i follow the premier league
    - i enjoy watching football
    - i like ball well well
    - i'm crazy about soccer
    - i watch la liga
    - i never miss a football match
    - football
    - i love the champions league
    - i really like football
    - i love watching soccer
    - my favourite sport is soccer
  replies:
    - Ninety minutes of hope and suffering. Who do you support?
    - The beautiful game! Which team has your heart?
    - Then you know all about stress. Who's your team?
  followUp:
    choices:
      - keywords: [none, nobody, no team]
        replies:
          - A neutral! You get to actually enjoy the matches.
    andYou:
      - I stay neutral. It's safer, living in other people's phones.
    other:
      - text: And do they make you happy?
        followUp:
          yes:
            - Enjoy it while it lasts. Football has a way of sending the bill.
          no:
            - And yet you'll be there next match. That's love.
          other:
            - That's every fan's story. It's the hope that keeps you coming back.

- id: football.club
  negatedIntent: sports.notFan
  patterns:
    - i support arsenal
    - i'm a chelsea fan
    - my team is manchester united
    - i support liverpool
    - i'm a barcelona fan
    - real madrid is my club
    - i support man city
    - up chelsea
    - i am a gunner
    - man u for life
    - i support tottenham
    - hala madrid
    - i support enyimba
    - i'm a bayern fan
    - arsenal is the best team
    - i'm a huge liverpool fan
    - i'm an arsenal fan
    - i support chelsea
    - i love barcelona
    - my favourite team is real madrid
    - i support manchester united
  replies:
    - A loyal one, I can tell. How did you end up with them?
    - So that's who decides your weekend mood. What made you pick them?
    - You've been through some things with that club, I bet. How did it start?
  followUp:
    choices:
      - keywords: [dad, father, brother, family, uncle]
        replies:
          - Inherited, like a surname. There's no escaping those.
    other:
      - text: And now it's for life. Who's your favourite player they've ever had?
        followUp:
          unsure:
            - Too many to choose from. That's a good problem.
          other:
            - A fine pick. Everyone has one who made them fall for the game.

- id: football.play
  negatedIntent: sports.notFan
  patterns:
    - i play football
    - i play soccer
    - i'm a striker
    - i am a goalkeeper
    - i played football today
    - i'm on the school football team
    - i dey play ball
    - i have football training
    - i play midfield
    - i'm going to play football
    - we play five a side
    - i used to play soccer
    - i am a defender
    - i play football with my friends
    - i played soccer in high school
    - i like playing football
    - i love playing soccer
    - i play football every weekend
  replies:
    - Nothing clears the head like chasing a ball. What's the best part of your game?
    - A player! What are you known for on the pitch?
    - Nice. What would your teammates say you're best at?
  followUp:
    choices:
      - keywords: [speed, pace, fast, running]
        replies:
          - You can't coach pace. Defenders must hate you.
      - keywords: [nothing]
        replies:
          - Turning up is a skill. Every team's short of it.
    other:
      - Every team needs someone who can do that. I'd pick you.

- id: football.won
  patterns:
    - my team won
    - we won the match
    - arsenal won today
    - we won the league
    - what a win
    - we beat them three nil
    - we don win
    - our team qualified
    - we won the cup
    - we won our game
    - india won the match
    - we are champions
    - chelsea won last night
    - we made it to the final
    - liverpool won today
    - barcelona won
    - man united won
    - real madrid won the game
    - man city won again
    - nigeria won
  replies:
    - Get in! That's the mood sorted for days. Was it close?
    - Brilliant! Enjoy the bragging rights. Was it a tense one?
    - Yes! Those are the days you put up with the rest for. Was it tight?
  followUp:
    yes:
      - The best kind, once your heart's slowed down.
    no:
      - Comfortable! What a luxury. Be gracious, or at least try.
    other:
      - However it came, it counts. Enjoy it.

- id: football.lost
  patterns:
    - my team lost
    - we lost the match
    - arsenal lost again
    - we got knocked out
    - my team is terrible
    - we lost on penalties
    - dem beat us
    - man united keep losing
    - we lost our game
    - we were thrashed
    - my team didn't win
    - i missed a penalty
    - india lost the match
    - we conceded in the last minute
    - our coach should be sacked
    - we only got a draw
    - arsenal bottled it again
    - chelsea disappointed me
    - liverpool lost
    - my team played so badly
    - barcelona got beaten
    - we're getting relegated
    - chelsea lost again
    - we lost again
    - my team lost today
    - real madrid lost
    - man city lost
    - nigeria lost
    - barcelona lost the game
  replies:
    - Oh, that hurts. And there's always one friend who can't wait to bring it up.
    - Sorry. It's only a game, and that has never once helped anybody.
    - Ugh. Sulk as long as you need. There's always the next one, which is both the comfort and the problem.

- id: football.watching
  patterns:
    - i'm watching the match
    - i am watching football
    - there's a big game tonight
    - i'm going to the viewing centre
    - the match is about to start
    - i watched the game last night
    - i'm going to the stadium
    - it's half time
    - we have a derby this weekend
    - i dey watch ball
    - my team is playing today
    - i went to a football game
    - it's match day
    - i'm watching the game with friends
  replies:
    - Nothing like a match for the nerves. Are you a shouter or a silent sufferer?
    - Ooh. Do you watch calmly, or coach from your seat?
    - Good stuff. Are you the loud kind of fan or the quiet kind?
  followUp:
    choices:
      - keywords: [shouter, shout, loud, coach]
        replies:
          - Quite right. They can definitely hear you.
      - keywords: [silent, quiet, calm, calmly]
        replies:
          - All the drama on the inside. That's the more tiring way.
    other:
      - It depends on the score, I expect.

- id: football.greatest
  patterns:
    - messi or ronaldo
    - who is the best footballer
    - messi is the goat
    - ronaldo is better than messi
    - my favourite player is messi
    - i love ronaldo
    - who is the greatest player of all time
    - mbappe or haaland
    - i like osimhen
    - pele or maradona
    - salah is the best
    - okocha was a magician
    - i'm a fan of neymar
    - who is the goat in football
  replies:
    - text: Arguing about great players is half the fun of football. What matters most to you, goals or magic?
      suggestions: [Goals, Magic]
    - I stay out of the rankings, for my own safety. Do you go for goals or for skill?
    - Every fan has their one. What wins you over, the numbers or the style?
  followUp:
    choices:
      - keywords: [goals, numbers, trophies]
        replies:
          - A practical judge. Nobody ever argued with a scoreboard and won.
      - keywords: [magic, skill, style]
        replies:
          - A romantic! Those are the moments people remember.
    other:
      - That's a case you could argue all night, and I hope you do.

- id: football.national
  patterns:
    - i support the super eagles
    - i love the world cup
    - afcon is coming
    - will nigeria qualify
    - i support the black stars
    - my country is playing
    - i love watching afcon
    - the super falcons are great
    - brazil is my world cup team
    - i support my national team
    - super eagles dey fall my hand
    - i can't wait for the world cup
    - i support argentina
    - our national team is frustrating
  replies:
    - National teams are different. A whole country holds its breath at once.
    - There's nothing like it. You can follow the score just from the noise in the street.
    - That's when everyone becomes a coach. I hope yours give you something to shout about.

- id: football.predict
  patterns:
    - who will win the league
    - will arsenal win
    - who is going to win the match
    - predict the score
    - who will win the champions league
    - do you think we will win
    - which team is going to win tonight
    - who will win the world cup
    - can chelsea make top four
    - who go win
    - who will be relegated
    - who will win the ipl
    - which club is the best
    - will my team win
  replies:
    - If I could tell you that, I'd be a very rich bird. What does your gut say?
    - No crystal ball here, and sport loves making fools of experts. Who do you fancy?
    - I can't follow the form from in here. What's your call?
  followUp:
    other:
      - Bold. Come back and gloat if you're right.

- id: football.referee
  patterns:
    - the referee was terrible
    - that was never a penalty
    - var is ruining football
    - we were robbed by the ref
    - it was clearly offside
    - the ref was biased
    - that should have been a red card
    - referee cheat us
    - i hate var
    - the umpire made a bad call
    - they disallowed our goal
    - he dived
    - the officiating was awful
    - that was a clear foul
  replies:
    - The injustice! I didn't see it, so I'm happy to take your side entirely.
    - Those decisions stay with you for years. Somewhere a rival fan thinks it was perfectly fair.
    - Infuriating. It does give everyone something to argue about afterwards.

- id: football.offside
  patterns:
    - what is offside
    - explain the offside rule
    - i don't understand offside
    - how does offside work
    - when is a player offside
    - what does offside mean in football
    - can you be offside in your own half
    - offside rule in simple words
    - why was that offside
    - teach me the offside rule
    - wetin be offside
    - what counts as offside in soccer
    - offside confuses me
    - how do referees judge offside
  replies:
    - When a teammate passes to you in the other half, you can't be nearer their goal line than both the ball and the second last opponent.
    - Roughly, no lurking behind the defence. In their half and ahead of the ball, you need two opponents level or goal side when the pass is played.
    - It's judged when the pass is made. If you're in their half, beyond the ball and beyond all but one opponent, you're offside.

- id: football.scored
  patterns:
    - i scored a goal
    - i scored twice today
    - i got a hat trick
    - i scored the winner
    - i saved a penalty
    - i was man of the match
    - i played really well today
    - i made the team
    - i scored my first goal
    - i got two assists
    - i kept a clean sheet
    - i was made captain
    - i score goal today
    - i got picked for the school team
  replies:
    - Look at you! I hope you've replayed it in your head at least twenty times.
    - Brilliant! That's what all the practice is for.
    - Well played! You're entitled to mention it casually to everyone you meet this week.
