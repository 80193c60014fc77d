# Metoda gąsienicy: najdłuższy fragment o sumie nie większej niż limit.
# Wejście: n i limit, a potem n liczb nieujemnych.
# Wyjście: długość tego fragmentu.

# Elementy i limit muszą być nieujemne.
def find_longest_window(values, limit)
  best_length = 0
  window_sum = 0
  left = 0
  values.each_with_index do |value, right|
    window_sum += value
    # Pusty fragment ma sumę 0, więc left nie przekroczy right + 1.
    while window_sum > limit
      window_sum -= values[left]
      left += 1
    end
    best_length = [best_length, right - left + 1].max
  end
  best_length
end

def main
  count, limit, *numbers = $stdin.read.split.map(&:to_i)
  puts find_longest_window(numbers.first(count), limit)
end

main if __FILE__ == $PROGRAM_NAME
