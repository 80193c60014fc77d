// Lista jednokierunkowa ze wskaźnikami na głowę i ogon.
// Wejście: q, a potem q poleceń, każde w osobnym wierszu.
// Wyjście: odpowiedzi na polecenia, a na końcu lista od głowy do ogona.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  PNode = ^TNode;
  TNode = record
    Value: Int64;
    Next: PNode;
  end;
  // W pustej liście oba wskaźniki mają wartość nil.
  TSinglyLinkedList = record
    Head, Tail: PNode;
  end;

function CreateNode(Value: Int64; Next: PNode): PNode;
begin
  New(Result);
  Result^.Value := Value;
  Result^.Next := Next;
end;

procedure PushFront(var List: TSinglyLinkedList; Value: Int64);
begin
  List.Head := CreateNode(Value, List.Head);
  if List.Tail = nil then
    List.Tail := List.Head;
end;

procedure InsertAfter(var List: TSinglyLinkedList; Previous: PNode;
  Value: Int64);
begin
  Previous^.Next := CreateNode(Value, Previous^.Next);
  if List.Tail = Previous then
    List.Tail := Previous^.Next;
end;

procedure PushBack(var List: TSinglyLinkedList; Value: Int64);
begin
  if List.Tail = nil then
    PushFront(List, Value)
  else
    InsertAfter(List, List.Tail, Value);
end;

// Zwraca pierwszy węzeł o podanej wartości albo nil.
function FindNode(const List: TSinglyLinkedList; Value: Int64): PNode;
begin
  Result := List.Head;
  while (Result <> nil) and (Result^.Value <> Value) do
    Result := Result^.Next;
end;

// Głowa nie ma poprzednika, więc dla niej Previous to nil.
procedure UnlinkNode(var List: TSinglyLinkedList; Previous, Node: PNode);
begin
  if Previous = nil then
    List.Head := Node^.Next
  else
    Previous^.Next := Node^.Next;
  if List.Tail = Node then
    List.Tail := Previous;
  Dispose(Node);
end;

// Lista nie może być pusta.
function PopFront(var List: TSinglyLinkedList): Int64;
begin
  Result := List.Head^.Value;
  UnlinkNode(List, nil, List.Head);
end;

function RemoveValue(var List: TSinglyLinkedList; Value: Int64): Boolean;
var
  Previous, Node: PNode;
begin
  Previous := nil;
  Node := List.Head;
  while (Node <> nil) and (Node^.Value <> Value) do
  begin
    Previous := Node;
    Node := Node^.Next;
  end;
  Result := Node <> nil;
  if Result then
    UnlinkNode(List, Previous, Node);
end;

procedure ReverseList(var List: TSinglyLinkedList);
var
  Previous, Node, Next: PNode;
begin
  // Od Previous zaczyna się część odwrócona, a od Node nietknięta.
  Previous := nil;
  Node := List.Head;
  while Node <> nil do
  begin
    Next := Node^.Next;
    Node^.Next := Previous;
    Previous := Node;
    Node := Next;
  end;
  List.Tail := List.Head;
  List.Head := Previous;
end;

procedure RunCommand(var List: TSinglyLinkedList; const Tokens: TStringArray);
var
  Previous: PNode;
begin
  case Tokens[0] of
    'push_front': PushFront(List, StrToInt64(Tokens[1]));
    'push_back': PushBack(List, StrToInt64(Tokens[1]));
    'insert_after':
      begin
        Previous := FindNode(List, StrToInt64(Tokens[1]));
        if Previous = nil then
          WriteLn('BRAK')
        else
          InsertAfter(List, Previous, StrToInt64(Tokens[2]));
      end;
    'pop_front':
      if List.Head = nil then
        WriteLn('BRAK')
      else
        WriteLn(PopFront(List));
    'remove':
      if not RemoveValue(List, StrToInt64(Tokens[1])) then
        WriteLn('BRAK');
    'find':
      if FindNode(List, StrToInt64(Tokens[1])) <> nil then
        WriteLn('TAK')
      else
        WriteLn('NIE');
    'reverse': ReverseList(List);
  end;
end;

var
  List: TSinglyLinkedList = (Head: nil; Tail: nil);
  CommandCount, I: Integer;
  Line: string;
begin
  ReadLn(CommandCount);
  for I := 1 to CommandCount do
  begin
    ReadLn(Line);
    RunCommand(List, Line.Split([' ']));
  end;
  // Wypisując listę, zwalniamy jej węzły.
  while List.Head <> nil do
  begin
    Write(PopFront(List));
    if List.Head <> nil then
      Write(' ');
  end;
  WriteLn;
end.
