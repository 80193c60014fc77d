# Zbiór Cantora: wyznacza odcinki stopnia n i bada przynależność ułamków.
# Wejście: stopień n i liczba k, a potem k ułamków p q z przedziału [0, 1].
# Wyjście: końce kawałków odcinka [0, 3^n], a potem k słów TAK lub NIE.

# Długość musi być podzielna przez 3^n.
def generate_cantor(start, length, n, &on_segment)
  return yield start, start + length if n.zero?

  third = length / 3
  generate_cantor(start, third, n - 1, &on_segment)
  generate_cantor(start + 2 * third, third, n - 1, &on_segment)
end

def in_cantor_set?(p, q)
  # Licznik ma q + 1 możliwych wartości, więc później tylko się powtarza.
  (q + 1).times do
    p *= 3
    return false if q < p && p < 2 * q

    p -= 2 * q if p >= 2 * q
  end
  true
end

def main
  n, fraction_count, *numbers = $stdin.read.split.map(&:to_i)
  generate_cantor(0, 3**n, n) { |start, finish| puts "#{start} #{finish}" }
  numbers.each_slice(2).first(fraction_count).each do |p, q|
    puts in_cantor_set?(p, q) ? 'TAK' : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
