// Zbiory rozłączne z łączeniem według rozmiaru i kompresją ścieżki.
// Wejście: n i q, a potem q operacji: 0 u v (połącz) lub 1 u v (sprawdź).
// Wyjście: dla każdego sprawdzenia 1 (ten sam zbiór) albo 0.
program Main;

{$mode objfpc}{$H+}

type
  // Korzeń jest własnym rodzicem i tylko on ma aktualny rozmiar.
  TUnionFind = record
    Parents, Sizes: array of Integer;
  end;

function CreateSets(N: Integer): TUnionFind;
var
  V: Integer;
begin
  Result := Default(TUnionFind);
  SetLength(Result.Parents, N);
  SetLength(Result.Sizes, N);
  for V := 0 to N - 1 do
  begin
    Result.Parents[V] := V;
    Result.Sizes[V] := 1;
  end;
end;

function FindRoot(var Sets: TUnionFind; V: Integer): Integer;
var
  Root, Parent: Integer;
begin
  Root := V;
  while Sets.Parents[Root] <> Root do
    Root := Sets.Parents[Root];
  // Drugie przejście przepina całą ścieżkę wprost do korzenia.
  while Sets.Parents[V] <> Root do
  begin
    Parent := Sets.Parents[V];
    Sets.Parents[V] := Root;
    V := Parent;
  end;
  Result := Root;
end;

// Zwraca False, gdy U i V już były w jednym zbiorze.
function UniteSets(var Sets: TUnionFind; U, V: Integer): Boolean;
var
  A, B, Smaller: Integer;
begin
  A := FindRoot(Sets, U);
  B := FindRoot(Sets, V);
  if A = B then
    Exit(False);
  // Mniejsze drzewo trafia pod korzeń większego.
  if Sets.Sizes[A] < Sets.Sizes[B] then
  begin
    Smaller := A;
    A := B;
    B := Smaller;
  end;
  Sets.Parents[B] := A;
  Inc(Sets.Sizes[A], Sets.Sizes[B]);
  Result := True;
end;

function AreConnected(var Sets: TUnionFind; U, V: Integer): Boolean;
begin
  Result := FindRoot(Sets, U) = FindRoot(Sets, V);
end;

var
  Sets: TUnionFind;
  N, Q, I, Command, U, V: Integer;
begin
  Read(N, Q);
  Sets := CreateSets(N);
  for I := 1 to Q do
  begin
    Read(Command, U, V);
    if Command = 0 then
      UniteSets(Sets, U, V)
    else
      WriteLn(Ord(AreConnected(Sets, U, V)));
  end;
end.
