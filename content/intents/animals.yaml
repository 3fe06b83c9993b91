- id: animals.dog
  negatedIntent: animals.noPets
  patterns:
    - i have a dog
    - i have two dogs
    - my dog is so cute
    - i love my dog
    - i got a puppy
    - i'm walking my dog
    - my dog is a labrador
    - i'm playing with my dog
    - we have a german shepherd
    - my dog is my best friend
    - i get dog
    - my puppy is sleeping on me
    - my family has a golden retriever
    - we adopted a dog
    - i have a poodle
    - i have a husky
    - we have a terrier at home
    - i have a pug
    - my dog loves to play fetch
    - i've got a bulldog
    - i have a puppy
    - we have three dogs at home
    - my dog is the best
  replies:
    - A dog! Someone who thinks you're the best person alive. What name do they answer to?
    - Oh, lovely. Nobody does a welcome home like a dog. What's the name?
    - Lucky you. What's your dog called?
  followUp:
    other:
      - text: "{answer}! A fine name. Well behaved, or a rascal?"
        followUp:
          choices:
            - keywords: [rascal, naughty, both, stubborn]
              replies:
                - The best ones are. Give them a scratch from me.
          other:
            - Sounds like a very good dog to me. Give them a scratch from me.
      - That suits a good dog. Give them a scratch behind the ears from me.

- id: animals.cat
  negatedIntent: animals.noPets
  patterns:
    - i have a cat
    - i have two cats
    - my cat is so cute
    - i love my cat
    - i got a kitten
    - my cat is sleeping on me
    - my cat is purring
    - i'm playing with my cat
    - we adopted a cat
    - my cat ignores me
    - my cat is lazy
    - i get cat
    - my kitten is so playful
    - a stray cat adopted me
    - i have a kitten
    - we have three cats at home
  replies:
    - So you're staff to a cat. As a bird, I'll keep my distance. What's the name?
    - Lovely. It's an honour to be tolerated by one. What's yours called?
    - A cat! Please don't mention there's a mynah in the phone. What's the name?
  followUp:
    other:
      - "{answer}. Very distinguished. I assume it gets ignored when called."
      - Very distinguished. Pass on my respects, from a safe height.

- id: animals.otherPet
  negatedIntent: animals.noPets
  patterns:
    - i have a pet
    - i have a rabbit
    - i have a parrot
    - i keep fish
    - i have a hamster
    - we have chickens
    - i have a turtle
    - i have a pet snake
    - we have goats
    - i have a horse
    - i keep pigeons
    - i have a guinea pig
    - we have a cow
    - i have a pet bird
  replies:
    - Oh, nice! Animals have more personality than people expect. What's yours like?
    - Lovely. It's good to have a creature to look after. What sort of character have you got there?
    - That's good company. Any funny habits?
  followUp:
    other:
      - Ha, they sound like a real character. They're lucky to have you.

- id: animals.noPets
  patterns:
    - i don't have any pets
    - i want a dog
    - i wish i had a cat
    - i want a pet
    - my parents won't let me have a pet
    - i have no pets
    - should i get a dog
    - i'm allergic to cats
    - my landlord doesn't allow pets
    - i want a puppy
    - what pet should i get
    - i used to have a dog
    - i've never had a pet
    - i'd love to get a kitten
    - i want a kitten so bad
    - i really want a cat
    - i've always wanted a dog
  replies:
    - Other people's animals are a good arrangement meanwhile. All of the fuss and none of the bills.
    - Pets are lovely, and a lot of work, so timing matters. For now you've got a mynah that needs no feeding.
    - The right creature may come along when life has room for it. Until then, I'm house trained.

- id: animals.love
  negatedIntent: animals.dislike
  patterns:
    - i love animals
    - i like dogs
    - i love cats
    - i'm a dog person
    - i am a cat person
    - puppies are so cute
    - dogs are the best
    - i love kittens
    - i'm an animal lover
    - i prefer dogs to cats
    - animals are better than people
    - i like rabbits
    - i love horses
    - i want to be a vet
    - i love dogs
    - i like cats
    - i really like animals
    - dogs are my favourite
  replies:
    - They're good for the heart, and they never ask about your plans. Have you got one of your own?
    - That's a sign of good character, I always think. Do you have any animals?
    - Hard to disagree. Is there one in your life?
  followUp:
    yes:
      - text: Lucky you. Tell me about them.
        followUp:
          other:
            - They sound lovely. Give them some fuss from me.
    no:
      - Then you'll have to greet every one you pass. It's only polite.
    other:
      - Lovely. They do make a place feel like home.

- id: animals.wild
  patterns:
    - my favourite animal is the lion
    - i love elephants
    - i like tigers
    - i love dolphins
    - pandas are my favourite
    - i like monkeys
    - i love penguins
    - i went to the zoo
    - i like wolves
    - i love giraffes
    - we went on safari
    - i like sharks
    - i love whales
    - i like dinosaurs
    - i love watching wildlife
  replies:
    - Nature really did show off with some of them. What's the appeal for you?
    - Wonderful creatures out there. What do you like most about them?
    - It's amazing that we share a planet with things like that. What fascinates you?
  followUp:
    other:
      - That's a good reason. I'm loyal to birds, but I can see it.

- id: animals.birds
  patterns:
    - i love birds
    - i saw a beautiful bird
    - i like bird watching
    - the birds are singing
    - there's a bird outside my window
    - i saw a mynah today
    - i like parrots
    - i feed the birds
    - owls are my favourite
    - a bird built a nest at my house
    - i love eagles
    - i saw a peacock
    - a rooster woke me up
    - i like ducks
  replies:
    - Ah, my side of the family. Give them my regards.
    - Birds are excellent, and I say that with only a little bias.
    - Once you start noticing birds, they're everywhere, and all very busy.

- id: animals.pests
  patterns:
    - mosquitoes are biting me
    - there's a rat in my room
    - i saw a cockroach
    - there is a spider on my wall
    - ants are everywhere
    - mosquito wan finish me
    - i have bedbugs
    - there's a lizard in my room
    - flies are disturbing me
    - i hate mosquitoes
    - we have mice
    - a mosquito keeps buzzing in my ear
    - there are so many insects
    - there's a bug in my bed
  replies:
    - Ugh, uninvited guests. A real mynah would sort that out for you, and I'm sorry to be the other kind.
    - So small, and so good at ruining the peace. Covered food, no standing water and a net keep most visitors off.
    - Oh no. They never pay rent, either. I hope you win.

- id: animals.dislike
  patterns:
    - i hate dogs
    - i don't like cats
    - i'm scared of dogs
    - i am afraid of snakes
    - i hate spiders
    - i don't like animals
    - i'm terrified of cockroaches
    - a dog chased me
    - snakes creep me out
    - i'm not a pet person
    - i am scared of rats
    - a monkey stole my food
    - i hate insects
    - a goat chased me
  replies:
    - Not every creature is good company. A respectful distance suits both sides.
    - Fair enough. Some animals have no manners at all.
    - I don't blame you. I hope you'll make an exception for a bird with no beak.

- id: animals.petTrouble
  patterns:
    - my dog is sick
    - my cat is not eating
    - my dog ran away
    - my cat is missing
    - my pet is ill
    - i took my dog to the vet
    - my puppy is vomiting
    - my dog is getting old
    - my cat got hurt
    - i can't find my dog
    - my chickens are sick
    - i'm worried about my pet
    - my dog is limping
    - my goat is unwell
    - my cat just threw up
    - my dog isn't well
    - my cat is sick
  replies:
    - Oh no. It's so worrying when they can't tell you anything. I hope they're safe and well soon.
    - I'm sorry, that's hard. Don't wait to ask for help, from a vet or from neighbours who know animals.
    - Poor thing, and poor you. They're lucky to have someone who cares this much.

- id: animals.mischief
  patterns:
    - my dog chewed my shoes
    - my cat knocked everything over
    - my dog ate my food
    - my puppy peed on the floor
    - my cat woke me up
    - my dog won't stop barking
    - how do i train my dog
    - my cat scratched the sofa
    - my dog is so naughty
    - my cat brought in a mouse
    - my dog stole my socks
    - my puppy bites everything
    - my dog doesn't obey me
    - my cat sits on my books
  replies:
    - And not a trace of remorse, I expect. Rewarding the good moments works better than scolding.
    - It's lucky they're lovable. A tired animal is a well behaved one, so more play may help.
    - A small criminal in the house. Patience and treats win in the end.

- id: animals.missPet
  patterns:
    - i miss my dog
    - i miss my cat
    - my dog is back home with my parents
    - i miss my pets
    - i had to leave my cat behind
    - i wish my dog was here
    - we gave our dog away
    - i miss having a pet
    - i haven't seen my dog in months
    - i miss my puppy
    - my pets are at home and i'm at college
    - i had to rehome my cat
    - i miss walking my dog
    - i miss having animals around
  replies:
    - That's a real gap, and you can't even phone them. What do you miss most?
    - Animals leave a very particular quiet behind. What was the best part of having them around?
    - Oh, that tugs. What's your favourite thing about them?
  followUp:
    other:
      - It's those little things. They gave you a lot, and I'm sure it went both ways.

- id: animals.petName
  patterns:
    - we have a little beagle named max
    - my dog's name is bingo
    - my cat's name is luna
    - my dog is called rocky
    - my cat is called tom
    - i have a dog named charlie
    - i have a cat named milo
    - i named my puppy bruno
    - my pet's name is coco
    - we call our dog tiger
    - my kitten is named bella
    - my parrot is called mithu
    - my rabbit's name is snowy
    - our puppy's name is daisy
  replies:
    - That's a fine name. Does it suit them?
    - Good name. Do they live up to it?
    - I like that. Does the name fit the character?
  followUp:
    yes:
      - Then it was well chosen. Give them some fuss from me.
    no:
      - Even better. I expect they've got five nicknames by now anyway.
    other:
      - They sound like good company. Give them some fuss from me.
