# Sortowanie pozycyjne: porządkuje liczby całkowite od najmłodszej cyfry.
# Wejście: n, a potem n liczb.
# Wyjście: posortowane liczby w jednym wierszu.

BASE = 256

def radix_sort!(values)
  return values if values.empty?

  minimum, maximum = values.minmax
  weight = 1
  while weight <= maximum - minimum
    sort_by_digit!(values, minimum, weight)
    weight *= BASE
  end
  values
end

def sort_by_digit!(values, minimum, weight)
  # Kluczem jest odległość od minimum, więc nigdy nie jest on ujemny.
  digits = values.map { |value| (value - minimum) / weight % BASE }
  counts = Array.new(BASE, 0)
  digits.each { |digit| counts[digit] += 1 }
  positions = [0]
  counts.each { |count| positions << (positions.last + count) }

  # Liczby o równych cyfrach zachowują kolejność z poprzedniego przebiegu.
  buffer = Array.new(values.size)
  values.zip(digits) do |value, digit|
    buffer[positions[digit]] = value
    positions[digit] += 1
  end
  values.replace(buffer)
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  puts radix_sort!(numbers.first(count)).join(" ")
end

main if __FILE__ == $PROGRAM_NAME
