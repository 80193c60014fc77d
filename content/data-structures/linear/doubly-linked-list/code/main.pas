// Lista dwukierunkowa, cykliczna, z wartownikiem.
// Wejście: n i q, a potem q poleceń wstawiania i usuwania numerów od 1 do n.
// Wyjście: usunięte numery (lub BRAK), potem lista od przodu i od tyłu.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  PNode = ^TNode;
  TNode = record
    Value: Integer;
    Previous, Next: PNode;
  end;
  TDoublyLinkedList = record
    Sentinel: PNode;
  end;

// W pustej liście wartownik jest swoim własnym sąsiadem.
function CreateList: TDoublyLinkedList;
begin
  New(Result.Sentinel);
  Result.Sentinel^.Previous := Result.Sentinel;
  Result.Sentinel^.Next := Result.Sentinel;
end;

function GetFirst(const List: TDoublyLinkedList): PNode;
begin
  Result := List.Sentinel^.Next;
  if Result = List.Sentinel then
    Result := nil;
end;

function GetLast(const List: TDoublyLinkedList): PNode;
begin
  Result := List.Sentinel^.Previous;
  if Result = List.Sentinel then
    Result := nil;
end;

function InsertAfter(Previous: PNode; Value: Integer): PNode;
begin
  New(Result);
  Result^.Value := Value;
  Result^.Previous := Previous;
  Result^.Next := Previous^.Next;
  Result^.Previous^.Next := Result;
  Result^.Next^.Previous := Result;
end;

function InsertBefore(Next: PNode; Value: Integer): PNode;
begin
  Result := InsertAfter(Next^.Previous, Value);
end;

function PushFront(var List: TDoublyLinkedList; Value: Integer): PNode;
begin
  Result := InsertAfter(List.Sentinel, Value);
end;

function PushBack(var List: TDoublyLinkedList; Value: Integer): PNode;
begin
  Result := InsertBefore(List.Sentinel, Value);
end;

// Dzięki wartownikowi każdy węzeł ma obu sąsiadów.
function RemoveNode(Node: PNode): Integer;
begin
  Result := Node^.Value;
  Node^.Previous^.Next := Node^.Next;
  Node^.Next^.Previous := Node^.Previous;
  Dispose(Node);
end;

// Zwraca pierwszy węzeł o podanej wartości albo nil.
function FindNode(const List: TDoublyLinkedList; Value: Integer): PNode;
begin
  Result := List.Sentinel^.Next;
  while (Result <> List.Sentinel) and (Result^.Value <> Value) do
    Result := Result^.Next;
  if Result = List.Sentinel then
    Result := nil;
end;

procedure FreeList(var List: TDoublyLinkedList);
begin
  while GetFirst(List) <> nil do
    RemoveNode(GetFirst(List));
  Dispose(List.Sentinel);
end;

var
  List: TDoublyLinkedList;
  // Nodes[X] to węzeł z numerem X, więc nie trzeba go szukać.
  Nodes: array of PNode;

procedure RunRemoval(Node: PNode);
begin
  if Node = nil then
    WriteLn('BRAK')
  else
  begin
    Nodes[Node^.Value] := nil;
    WriteLn(RemoveNode(Node));
  end;
end;

procedure RunCommand(const Tokens: TStringArray);
var
  X: Integer;
begin
  X := StrToIntDef(Tokens[High(Tokens)], 0);
  case Tokens[0] of
    'push_front': Nodes[X] := PushFront(List, X);
    'push_back': Nodes[X] := PushBack(List, X);
    'insert_after': Nodes[X] := InsertAfter(Nodes[StrToInt(Tokens[1])], X);
    'insert_before': Nodes[X] := InsertBefore(Nodes[StrToInt(Tokens[1])], X);
    'find':
      if FindNode(List, X) <> nil then
        WriteLn('TAK')
      else
        WriteLn('NIE');
    'remove': RunRemoval(Nodes[X]);
    'pop_front': RunRemoval(GetFirst(List));
    'pop_back': RunRemoval(GetLast(List));
  end;
end;

procedure PrintBothDirections;
var
  Node: PNode;
begin
  Node := List.Sentinel^.Next;
  while Node <> List.Sentinel do
  begin
    Write(Node^.Value);
    Node := Node^.Next;
    if Node <> List.Sentinel then
      Write(' ');
  end;
  WriteLn;
  Node := List.Sentinel^.Previous;
  while Node <> List.Sentinel do
  begin
    Write(Node^.Value);
    Node := Node^.Previous;
    if Node <> List.Sentinel then
      Write(' ');
  end;
  WriteLn;
end;

var
  N, CommandCount, I: Integer;
  Line: string;
begin
  ReadLn(N, CommandCount);
  List := CreateList;
  SetLength(Nodes, N + 1);
  for I := 1 to CommandCount do
  begin
    ReadLn(Line);
    RunCommand(Trim(Line).Split([' ']));
  end;
  PrintBothDirections;
  FreeList(List);
end.
