# Enigma I z reflektorem B: to samo ustawienie szyfruje i odszyfrowuje.
# Wejście: w pięciu wierszach wirniki, pierścienie, pozycje, łącznica, tekst.
# Wyjście: litery kolejno zapalonych lampek.

ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'
LETTER_COUNT = ALPHABET.size
WIRINGS = [
  'EKMFLGDQVZNTOWYHXUSPAIBRCJ', # I
  'AJDKSIRUXBLHWTMCQGZNPYFVOE', # II
  'BDFHJLCPRTXVZNYEIWGAKMUSQO', # III
  'ESOVPZJAYQUIRHXLNFTGKDCMWB', # IV
  'VZBRGITYUPSDNHLXAWMJQOFECK'  # V
].freeze
NOTCHES = 'QEVJZ'
REFLECTOR = 'YRUHQSLDPXNGOKMIEBFZCWVJAT'

class Rotor
  def initialize(number, ring, position)
    wiring = WIRINGS[number - 1]
    @forward = wiring.chars.map { |letter| ALPHABET.index(letter) }
    @backward = ALPHABET.chars.map { |letter| wiring.index(letter) }
    @notch = ALPHABET.index(NOTCHES[number - 1])
    @ring = ALPHABET.index(ring)
    @position = ALPHABET.index(position)
  end

  def at_notch?
    @position == @notch
  end

  def advance_position
    @position = (@position + 1) % LETTER_COUNT
  end

  def map_forward(signal)
    map_signal(@forward, signal)
  end

  def map_backward(signal)
    map_signal(@backward, signal)
  end

  private

  def map_signal(wiring, signal)
    # O tyle przewody są obrócone względem nieruchomych styków.
    offset = @position - @ring
    (wiring[(signal + offset) % LETTER_COUNT] - offset) % LETTER_COUNT
  end
end

class Enigma
  def initialize(rotors, plug_pairs)
    @rotors = rotors
    @plugboard = ALPHABET.chars.to_h { |letter| [letter, letter] }
    plug_pairs.map(&:chars).each do |first, second|
      @plugboard[first] = second
      @plugboard[second] = first
    end
  end

  def press_key(letter)
    step_rotors
    signal = ALPHABET.index(@plugboard[letter])
    @rotors.reverse_each { |rotor| signal = rotor.map_forward(signal) }
    signal = ALPHABET.index(REFLECTOR[signal])
    @rotors.each { |rotor| signal = rotor.map_backward(signal) }
    @plugboard[ALPHABET[signal]]
  end

  private

  def step_rotors
    left, middle, right = @rotors
    if middle.at_notch?
      # Podwójny krok: środkowy wirnik rusza razem z lewym.
      left.advance_position
      middle.advance_position
    elsif right.at_notch?
      middle.advance_position
    end
    right.advance_position
  end
end

def main
  numbers, rings, positions, plug_pairs, text = $stdin.readlines.map(&:strip)
  rotors = numbers.split.each_with_index.map do |number, i|
    Rotor.new(number.to_i, rings[i], positions[i])
  end
  enigma = Enigma.new(rotors, plug_pairs.split)
  puts text.to_s.chars.map { |letter| enigma.press_key(letter) }.join
end

main if __FILE__ == $PROGRAM_NAME
