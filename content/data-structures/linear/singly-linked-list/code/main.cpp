// Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
// Wejście: q, a potem q poleceń, każde w osobnym wierszu.
// Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.
#include <iostream>
#include <stdexcept>
#include <string>
#include <utility>

template <typename T>
class SinglyLinkedList {
public:
    struct Node {
        T value;
        Node* next;
    };

    SinglyLinkedList() = default;
    // Domyślna kopia zwalniałaby te same węzły po raz drugi.
    SinglyLinkedList(const SinglyLinkedList&) = delete;
    SinglyLinkedList& operator=(const SinglyLinkedList&) = delete;

    ~SinglyLinkedList() {
        while (head_) {
            unlink_node(nullptr, head_);
        }
    }

    bool empty() const { return head_ == nullptr; }
    const Node* head() const { return head_; }

    void push_front(T value) {
        head_ = new Node{std::move(value), head_};
        if (!tail_) {
            tail_ = head_;
        }
    }

    void push_back(T value) {
        if (tail_) {
            insert_after(tail_, std::move(value));
        } else {
            push_front(std::move(value));
        }
    }

    void insert_after(Node* previous, T value) {
        previous->next = new Node{std::move(value), previous->next};
        if (tail_ == previous) {
            tail_ = previous->next;
        }
    }

    // Zwraca pierwszy węzeł o podanej wartości albo nullptr.
    Node* find(const T& value) {
        Node* node = head_;
        while (node && node->value != value) {
            node = node->next;
        }
        return node;
    }

    T pop_front() {
        if (empty()) {
            throw std::out_of_range("list is empty");
        }
        T value = std::move(head_->value);
        unlink_node(nullptr, head_);
        return value;
    }

    bool remove(const T& value) {
        Node* previous = nullptr;
        for (Node* node = head_; node; node = node->next) {
            if (node->value == value) {
                unlink_node(previous, node);
                return true;
            }
            previous = node;
        }
        return false;
    }

    void reverse() {
        // Od previous zaczyna się część odwrócona, a od node nietknięta.
        Node* previous = nullptr;
        Node* node = head_;
        while (node) {
            Node* next = node->next;
            node->next = previous;
            previous = node;
            node = next;
        }
        std::swap(head_, tail_);
    }

private:
    // Głowa nie ma poprzednika, więc dla niej previous to nullptr.
    void unlink_node(Node* previous, Node* node) {
        if (previous) {
            previous->next = node->next;
        } else {
            head_ = node->next;
        }
        if (tail_ == node) {
            tail_ = previous;
        }
        delete node;
    }

    Node* head_ = nullptr;
    Node* tail_ = nullptr;
};

long long read_number() {
    long long number = 0;
    std::cin >> number;
    return number;
}

// Zwraca false, gdy polecenia nie da się wykonać.
bool run_command(SinglyLinkedList<long long>& list) {
    std::string command;
    std::cin >> command;
    if (command == "push_front") {
        list.push_front(read_number());
    } else if (command == "push_back") {
        list.push_back(read_number());
    } else if (command == "insert_after") {
        auto* previous = list.find(read_number());
        const long long value = read_number();
        if (!previous) {
            return false;
        }
        list.insert_after(previous, value);
    } else if (command == "pop_front") {
        if (list.empty()) {
            return false;
        }
        std::cout << list.pop_front() << '\n';
    } else if (command == "remove") {
        return list.remove(read_number());
    } else if (command == "find") {
        std::cout << (list.find(read_number()) ? "TAK\n" : "NIE\n");
    } else if (command == "reverse") {
        list.reverse();
    }
    return true;
}

int main() {
    SinglyLinkedList<long long> list;
    const long long command_count = read_number();
    for (int i = 0; i < command_count; ++i) {
        if (!run_command(list)) {
            std::cout << "BRAK\n";
        }
    }
    for (const auto* node = list.head(); node; node = node->next) {
        std::cout << node->value << (node->next ? " " : "");
    }
    std::cout << '\n';
}
