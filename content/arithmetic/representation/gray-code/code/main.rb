# Kod Graya: koduje i dekoduje liczby nieujemne.
# Wejście: długość słowa n, liczba q, a potem q liczb.
# Wyjście: słowa n-bitowe, potem każda liczba zakodowana i zdekodowana.

def to_gray(number)
  # Jedynka powstaje tam, gdzie bit różni się od lewego sąsiada.
  number ^ (number >> 1)
end

def from_gray(code)
  # Bit liczby to XOR bitów kodu od tej samej pozycji wzwyż.
  number = 0
  while code.positive?
    number ^= code
    code >>= 1
  end
  number
end

def main
  n, _query_count, *values = $stdin.read.split.map(&:to_i)
  words = Array.new(2**n) { |i| to_gray(i).to_s(2).rjust(n, '0') }
  puts words.join(' ')
  values.each { |value| puts "#{to_gray(value)} #{from_gray(value)}" }
end

main if __FILE__ == $PROGRAM_NAME
