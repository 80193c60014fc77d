// Izomorfizm drzew: sprawdza, czy dwa drzewa bez korzeni mają ten sam kształt.
// Wejście: q, a potem q par drzew; każde drzewo to n oraz n - 1 krawędzi.
// Wyjście: TAK albo NIE dla każdej pary.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils, Generics.Collections;

const
  None = -1;

type
  TIntegers = array of Integer;
  TTree = array of TIntegers;
  // Posortowanym etykietom dzieci przypisuje etykietę ich rodzica.
  TShapes = specialize TDictionary<string, Integer>;

procedure AppendValue(var Values: TIntegers; Value: Integer);
begin
  Insert(Value, Values, Length(Values));
end;

// Bez tasowania biblioteczne Sort bywa kwadratowe, na przykład dla dwóch
// sklejonych ciągów rosnących.
procedure ShuffleLabels(var Labels: TIntegers);
var
  Saved, I, J: Integer;
begin
  for I := High(Labels) downto 1 do
  begin
    J := Random(I + 1);
    Saved := Labels[I];
    Labels[I] := Labels[J];
    Labels[J] := Saved;
  end;
end;

function LabelShape(var ChildLabels: TIntegers; Shapes: TShapes): Integer;
var
  Key: string;
  ChildLabel: Integer;
begin
  ShuffleLabels(ChildLabels);
  if Length(ChildLabels) > 1 then
    specialize TArrayHelper<Integer>.Sort(ChildLabels);
  Key := '(';
  for ChildLabel in ChildLabels do
    Key := Key + ' ' + IntToStr(ChildLabel);
  Key := Key + ' )';
  if not Shapes.TryGetValue(Key, Result) then
  begin
    Result := Shapes.Count;
    Shapes.Add(Key, Result);
  end;
end;

function LabelSubtree(const Neighbors, Labels: TIntegers;
  Shapes: TShapes): Integer;
var
  ChildLabels: TIntegers;
  V: Integer;
begin
  ChildLabels := nil;
  // Dzieci to sąsiedzi usunięci wcześniej: tylko oni mają etykiety.
  for V in Neighbors do
    if Labels[V] <> None then
      AppendValue(ChildLabels, Labels[V]);
  Result := LabelShape(ChildLabels, Shapes);
end;

function LabelTree(const Tree: TTree; Shapes: TShapes): Integer;
var
  Degrees, Labels, Leaves, NextLeaves, CenterLabels: TIntegers;
  RemainingCount, Leaf, V: Integer;
begin
  SetLength(Degrees, Length(Tree));
  SetLength(Labels, Length(Tree));
  Leaves := nil;
  for V := 0 to High(Tree) do
  begin
    Degrees[V] := Length(Tree[V]);
    Labels[V] := None;
    if Degrees[V] <= 1 then
      AppendValue(Leaves, V);
  end;
  RemainingCount := Length(Tree);
  while RemainingCount > 2 do
  begin
    NextLeaves := nil;
    for Leaf in Leaves do
    begin
      Labels[Leaf] := LabelSubtree(Tree[Leaf], Labels, Shapes);
      for V in Tree[Leaf] do
      begin
        Dec(Degrees[V]);
        if Degrees[V] = 1 then
          AppendValue(NextLeaves, V);
      end;
    end;
    Dec(RemainingCount, Length(Leaves));
    Leaves := NextLeaves;
  end;
  // Zostało centrum. Jego wierzchołki są dziećmi sztucznego korzenia.
  CenterLabels := nil;
  for V in Leaves do
    AppendValue(CenterLabels, LabelSubtree(Tree[V], Labels, Shapes));
  Result := LabelShape(CenterLabels, Shapes);
end;

function AreIsomorphic(const First, Second: TTree): Boolean;
var
  Shapes: TShapes;
begin
  // Etykiety wolno porównywać tylko wtedy, gdy pochodzą z jednego słownika.
  Shapes := TShapes.Create;
  try
    Result := LabelTree(First, Shapes) = LabelTree(Second, Shapes);
  finally
    Shapes.Free;
  end;
end;

function ReadTree: TTree;
var
  N, I, U, V: Integer;
begin
  Read(N);
  Result := nil;
  SetLength(Result, N);
  for I := 1 to N - 1 do
  begin
    Read(U, V);
    AppendValue(Result[U], V);
    AppendValue(Result[V], U);
  end;
end;

var
  First, Second: TTree;
  Q, I: Integer;
begin
  Read(Q);
  for I := 1 to Q do
  begin
    First := ReadTree;
    Second := ReadTree;
    if AreIsomorphic(First, Second) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.
