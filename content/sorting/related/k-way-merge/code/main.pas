// Scalanie k ciągów niemalejących za pomocą kopca.
// Wejście: k, a potem dla każdego ciągu jego długość i elementy.
// Wyjście: scalony ciąg w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

type
  TSequence = array of Integer;
  // Czoło ciągu: wartość, numer ciągu i indeks w tym ciągu.
  THead = record
    Value, Source, Index: Integer;
  end;

// Remis rozstrzyga numer ciągu, dzięki czemu scalanie jest stabilne.
function IsLess(const Left, Right: THead): Boolean;
begin
  if Left.Value <> Right.Value then
    Result := Left.Value < Right.Value
  else
    Result := Left.Source < Right.Source;
end;

procedure SiftDown(var Heap: array of THead; Size, Parent: Integer);
var
  Child: Integer;
  Saved: THead;
begin
  while 2 * Parent + 1 < Size do
  begin
    Child := 2 * Parent + 1;
    if (Child + 1 < Size) and IsLess(Heap[Child + 1], Heap[Child]) then
      Inc(Child);
    if not IsLess(Heap[Child], Heap[Parent]) then
      Break;
    Saved := Heap[Parent];
    Heap[Parent] := Heap[Child];
    Heap[Child] := Saved;
    Parent := Child;
  end;
end;

function KWayMerge(const Sequences: array of TSequence): TSequence;
var
  Heap: array of THead;
  Size, TotalLength, Source, I: Integer;
begin
  SetLength(Heap, Length(Sequences));
  Size := 0;
  TotalLength := 0;
  for Source := 0 to High(Sequences) do
    if Length(Sequences[Source]) > 0 then
    begin
      Heap[Size].Value := Sequences[Source][0];
      Heap[Size].Source := Source;
      Heap[Size].Index := 0;
      Inc(Size);
      Inc(TotalLength, Length(Sequences[Source]));
    end;
  for I := Size div 2 - 1 downto 0 do
    SiftDown(Heap, Size, I);

  Result := nil;
  SetLength(Result, TotalLength);
  for I := 0 to TotalLength - 1 do
  begin
    Result[I] := Heap[0].Value;
    // Do korzenia trafia następca z ciągu, a gdy go brak, ostatni liść.
    Source := Heap[0].Source;
    Inc(Heap[0].Index);
    if Heap[0].Index < Length(Sequences[Source]) then
      Heap[0].Value := Sequences[Source][Heap[0].Index]
    else
    begin
      Dec(Size);
      Heap[0] := Heap[Size];
    end;
    SiftDown(Heap, Size, 0);
  end;
end;

var
  Sequences: array of TSequence;
  Merged: TSequence;
  Count, SequenceLength, Source, I: Integer;
begin
  Read(Count);
  SetLength(Sequences, Count);
  for Source := 0 to Count - 1 do
  begin
    Read(SequenceLength);
    SetLength(Sequences[Source], SequenceLength);
    for I := 0 to SequenceLength - 1 do
      Read(Sequences[Source][I]);
  end;

  Merged := KWayMerge(Sequences);

  for I := 0 to High(Merged) do
  begin
    if I > 0 then
      Write(' ');
    Write(Merged[I]);
  end;
  WriteLn;
end.
