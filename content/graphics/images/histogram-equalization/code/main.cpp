// Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
// Wejście: obraz w tekstowym formacie PGM (P2).
// Wyjście: obraz PGM o wyrównanym histogramie.
#include <algorithm>
#include <iostream>
#include <string>
#include <vector>

// Zmienia niepusty obraz w miejscu.
void equalize_histogram(std::vector<int>& pixels, int max_value) {
    std::vector<int> histogram(max_value + 1);
    for (const int value : pixels) {
        histogram[value]++;
    }
    const int darkest = *std::min_element(pixels.begin(), pixels.end());
    const long long brighter_count = pixels.size() - histogram[darkest];
    // W jednolitym obrazie nie ma czego rozsuwać.
    if (brighter_count == 0) {
        return;
    }
    std::vector<int> table(max_value + 1);
    long long rank = 0;
    for (int v = darkest + 1; v <= max_value; v++) {
        rank += histogram[v];
        // Dodanie połowy dzielnika zaokrągla iloraz do najbliższej liczby.
        table[v] = (max_value * rank + brighter_count / 2) / brighter_count;
    }
    for (int& value : pixels) {
        value = table[value];
    }
}

// Komentarz w pliku PGM trwa od znaku # do końca wiersza.
int read_number() {
    while (std::cin >> std::ws && std::cin.peek() == '#') {
        std::string comment;
        std::getline(std::cin, comment);
    }
    int number = 0;
    std::cin >> number;
    return number;
}

int main() {
    std::cin.ignore(2); // Pomijamy napis P2.
    const int width = read_number();
    const int height = read_number();
    const int max_value = read_number();
    std::vector<int> pixels(width * height);
    for (int& value : pixels) {
        value = read_number();
    }
    equalize_histogram(pixels, max_value);
    std::cout << "P2\n" << width << ' ' << height << '\n' << max_value << '\n';
    for (int i = 0; i < width * height; i++) {
        std::cout << pixels[i] << ((i + 1) % width == 0 ? '\n' : ' ');
    }
}
