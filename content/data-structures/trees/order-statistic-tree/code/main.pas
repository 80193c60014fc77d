// Drzewo statystyk pozycyjnych, równoważone według rozmiarów poddrzew.
// Wejście: q, a potem q poleceń: insert x, remove x, select k lub rank x.
// Wyjście: klucz o indeksie k (lub BRAK); liczba kluczy mniejszych od x.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

const
  // Dla tych stałych jedna rotacja, zwykła lub podwójna, naprawia węzeł.
  MaxWeightRatio = 3;
  DoubleRotationRatio = 2;

type
  // Drzewo to wskaźnik na korzeń, równy nil, gdy nie ma kluczy.
  PNode = ^TNode;
  TNode = record
    Key: Int64;
    Size: Integer;
    Left, Right: PNode;
  end;
  TOrderStatisticTree = PNode;

function GetSize(Node: PNode): Integer;
begin
  if Node = nil then
    Exit(0);
  Result := Node^.Size;
end;

// Najmniejszy klucz ma indeks 0. Zwraca False dla indeksu spoza drzewa.
function SelectKey(Node: PNode; Index: Int64; out Key: Int64): Boolean;
var
  LeftSize: Integer;
begin
  while Node <> nil do
  begin
    LeftSize := GetSize(Node^.Left);
    if Index = LeftSize then
    begin
      Key := Node^.Key;
      Exit(True);
    end;
    if Index < LeftSize then
      Node := Node^.Left
    else
    begin
      Dec(Index, LeftSize + 1);
      Node := Node^.Right;
    end;
  end;
  Result := False;
end;

// Zwraca liczbę kluczy mniejszych od Key.
function GetRank(Node: PNode; Key: Int64): Integer;
begin
  Result := 0;
  while Node <> nil do
    if Key <= Node^.Key then
      Node := Node^.Left
    else
    begin
      Inc(Result, GetSize(Node^.Left) + 1);
      Node := Node^.Right;
    end;
end;

function GetWeight(Node: PNode): Integer;
begin
  Result := GetSize(Node) + 1;
end;

procedure UpdateSize(Node: PNode);
begin
  Node^.Size := GetSize(Node^.Left) + 1 + GetSize(Node^.Right);
end;

procedure RotateLeft(var Node: PNode);
var
  Child: PNode;
begin
  Child := Node^.Right;
  Node^.Right := Child^.Left;
  Child^.Left := Node;
  // Rozmiar Child zależy od rozmiaru Node, stąd ta kolejność.
  UpdateSize(Node);
  UpdateSize(Child);
  Node := Child;
end;

procedure RotateRight(var Node: PNode);
var
  Child: PNode;
begin
  Child := Node^.Left;
  Node^.Left := Child^.Right;
  Child^.Right := Node;
  UpdateSize(Node);
  UpdateSize(Child);
  Node := Child;
end;

function NeedsDoubleRotation(Inner, Outer: PNode): Boolean;
begin
  Result := GetWeight(Inner) >= DoubleRotationRatio * GetWeight(Outer);
end;

procedure RebalanceNode(var Node: PNode);
begin
  if GetWeight(Node^.Left) > MaxWeightRatio * GetWeight(Node^.Right) then
  begin
    if NeedsDoubleRotation(Node^.Left^.Right, Node^.Left^.Left) then
      RotateLeft(Node^.Left);
    RotateRight(Node);
  end
  else if GetWeight(Node^.Right) > MaxWeightRatio * GetWeight(Node^.Left) then
  begin
    if NeedsDoubleRotation(Node^.Right^.Left, Node^.Right^.Right) then
      RotateRight(Node^.Right);
    RotateLeft(Node);
  end
  else
    UpdateSize(Node);
end;

procedure InsertKey(var Node: PNode; Key: Int64);
begin
  if Node = nil then
  begin
    New(Node);
    Node^ := Default(TNode);
    Node^.Key := Key;
  end
  else if Key < Node^.Key then
    InsertKey(Node^.Left, Key)
  else
    InsertKey(Node^.Right, Key);
  RebalanceNode(Node);
end;

procedure ReplaceWithChild(var Node: PNode; Child: PNode);
begin
  Dispose(Node);
  Node := Child;
end;

// Zwraca usunięty klucz.
function RemoveMinimum(var Node: PNode): Int64;
begin
  if Node^.Left = nil then
  begin
    Result := Node^.Key;
    ReplaceWithChild(Node, Node^.Right);
  end
  else
  begin
    Result := RemoveMinimum(Node^.Left);
    RebalanceNode(Node);
  end;
end;

// Usuwa jedno wystąpienie klucza, jeśli istnieje.
procedure RemoveKey(var Node: PNode; Key: Int64);
begin
  if Node = nil then
    Exit;
  if Key < Node^.Key then
    RemoveKey(Node^.Left, Key)
  else if Key > Node^.Key then
    RemoveKey(Node^.Right, Key)
  else if Node^.Right = nil then
  begin
    ReplaceWithChild(Node, Node^.Left);
    Exit;
  end
  else
    // Miejsce usuwanego klucza zajmuje jego następnik.
    Node^.Key := RemoveMinimum(Node^.Right);
  RebalanceNode(Node);
end;

procedure FreeTree(Node: PNode);
begin
  if Node = nil then
    Exit;
  FreeTree(Node^.Left);
  FreeTree(Node^.Right);
  Dispose(Node);
end;

var
  Tree: TOrderStatisticTree = nil;
  Q, I: Integer;
  Value, Key: Int64;
  Line: string;
  Tokens: TStringArray;
begin
  ReadLn(Q);
  for I := 1 to Q do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' ']);
    Value := StrToInt64(Tokens[1]);
    case Tokens[0] of
      'insert': InsertKey(Tree, Value);
      'remove': RemoveKey(Tree, Value);
      'rank': WriteLn(GetRank(Tree, Value));
      'select':
        if SelectKey(Tree, Value, Key) then
          WriteLn(Key)
        else
          WriteLn('BRAK');
    end;
  end;
  FreeTree(Tree);
end.
