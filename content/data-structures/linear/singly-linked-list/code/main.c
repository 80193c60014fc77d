// Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
// Wejście: q, a potem q poleceń, każde w osobnym wierszu.
// Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

typedef struct Node {
    long long value;
    struct Node *next;
} Node;

// W pustej liście oba wskaźniki mają wartość NULL.
typedef struct {
    Node *head;
    Node *tail;
} SinglyLinkedList;

static Node *create_node(long long value, Node *next) {
    Node *node = malloc(sizeof *node);
    if (node == NULL) {
        exit(EXIT_FAILURE);
    }
    *node = (Node){value, next};
    return node;
}

void push_front(SinglyLinkedList *list, long long value) {
    list->head = create_node(value, list->head);
    if (list->tail == NULL) {
        list->tail = list->head;
    }
}

void insert_after(SinglyLinkedList *list, Node *previous, long long value) {
    previous->next = create_node(value, previous->next);
    if (list->tail == previous) {
        list->tail = previous->next;
    }
}

void push_back(SinglyLinkedList *list, long long value) {
    if (list->tail == NULL) {
        push_front(list, value);
    } else {
        insert_after(list, list->tail, value);
    }
}

// Zwraca pierwszy węzeł o podanej wartości albo NULL.
Node *find_node(const SinglyLinkedList *list, long long value) {
    Node *node = list->head;
    while (node != NULL && node->value != value) {
        node = node->next;
    }
    return node;
}

// Głowa nie ma poprzednika, więc dla niej previous to NULL.
static void unlink_node(SinglyLinkedList *list, Node *previous, Node *node) {
    if (previous == NULL) {
        list->head = node->next;
    } else {
        previous->next = node->next;
    }
    if (list->tail == node) {
        list->tail = previous;
    }
    free(node);
}

// Lista nie może być pusta.
long long pop_front(SinglyLinkedList *list) {
    long long value = list->head->value;
    unlink_node(list, NULL, list->head);
    return value;
}

bool remove_value(SinglyLinkedList *list, long long value) {
    Node *previous = NULL;
    for (Node *node = list->head; node != NULL; node = node->next) {
        if (node->value == value) {
            unlink_node(list, previous, node);
            return true;
        }
        previous = node;
    }
    return false;
}

void reverse_list(SinglyLinkedList *list) {
    // Od previous zaczyna się część odwrócona, a od node nietknięta.
    Node *previous = NULL;
    Node *node = list->head;
    while (node != NULL) {
        Node *next = node->next;
        node->next = previous;
        previous = node;
        node = next;
    }
    list->tail = list->head;
    list->head = previous;
}

void free_list(SinglyLinkedList *list) {
    while (list->head != NULL) {
        pop_front(list);
    }
}

static long long read_number(void) {
    long long number;
    if (scanf("%lld", &number) != 1) {
        exit(EXIT_FAILURE);
    }
    return number;
}

// Zwraca false, gdy polecenia nie da się wykonać.
static bool run_command(SinglyLinkedList *list, const char *command) {
    if (strcmp(command, "push_front") == 0) {
        push_front(list, read_number());
    } else if (strcmp(command, "push_back") == 0) {
        push_back(list, read_number());
    } else if (strcmp(command, "insert_after") == 0) {
        Node *previous = find_node(list, read_number());
        long long value = read_number();
        if (previous == NULL) {
            return false;
        }
        insert_after(list, previous, value);
    } else if (strcmp(command, "pop_front") == 0) {
        if (list->head == NULL) {
            return false;
        }
        printf("%lld\n", pop_front(list));
    } else if (strcmp(command, "remove") == 0) {
        return remove_value(list, read_number());
    } else if (strcmp(command, "find") == 0) {
        puts(find_node(list, read_number()) != NULL ? "TAK" : "NIE");
    } else if (strcmp(command, "reverse") == 0) {
        reverse_list(list);
    }
    return true;
}

int main(void) {
    SinglyLinkedList list = {NULL, NULL};
    int command_count = (int)read_number();
    char command[16];
    for (int i = 0; i < command_count && scanf("%15s", command) == 1; i++) {
        if (!run_command(&list, command)) {
            puts("BRAK");
        }
    }
    for (const Node *node = list.head; node != NULL; node = node->next) {
        printf("%lld%s", node->value, node->next != NULL ? " " : "");
    }
    putchar('\n');
    free_list(&list);
    return EXIT_SUCCESS;
}
