// Algorytm Myersa: najkrótsza lista różnic między dwiema wersjami pliku.
// Wejście: n i m, a potem n wierszy starej wersji i m wierszy nowej.
// Wyjście: liczba zmian i wiersze: - usunięty, + wstawiony, = wspólny.
program Main;

{$mode objfpc}{$H+}

type
  TLines = array of string;
  // Pole [D, R] to największe X po D zmianach, w tym R usunięciach.
  TFronts = array of array of Integer;

  TDiffLine = record
    Sign: Char;
    Text: string;
  end;

  TDiff = record
    EditCount: Integer;
    Lines: array of TDiffLine;
  end;

// Czy najdalsza ścieżka z R usunięciami opuszcza ten front w dół?
function IsInsertion(const Previous: array of Integer; R: Integer): Boolean;
begin
  Result := (R = 0) or
    ((R < Length(Previous)) and (Previous[R - 1] < Previous[R]));
end;

// Zwraca X tuż po ostatniej zmianie, przed zjazdem po skosach.
function GetEntryX(const Fronts: TFronts; D, R: Integer): Integer;
begin
  if D = 0 then
    Result := 0
  else if IsInsertion(Fronts[D - 1], R) then
    Result := Fronts[D - 1, R]
  else
    Result := Fronts[D - 1, R - 1] + 1;
end;

// Ostatni ze zwróconych frontów sięga celu i może być niepełny.
function FindFronts(const A, B: TLines): TFronts;
var
  D, R, X, Y: Integer;
begin
  Result := nil;
  while True do
  begin
    D := Length(Result);
    SetLength(Result, D + 1);
    SetLength(Result[D], D + 1);
    for R := 0 to D do
    begin
      X := GetEntryX(Result, D, R);
      Y := X - (2 * R - D);
      while (X < Length(A)) and (Y < Length(B)) and (A[X] = B[Y]) do
      begin
        Inc(X);
        Inc(Y);
      end;
      Result[D, R] := X;
      if (X >= Length(A)) and (Y >= Length(B)) then
        Exit;
    end;
  end;
end;

function ComputeMyersDiff(const A, B: TLines): TDiff;
var
  Fronts: TFronts;
  D, R, X, Y, EntryX, Index: Integer;

  procedure PrependLine(Sign: Char; const Text: string);
  begin
    Dec(Index);
    Result.Lines[Index].Sign := Sign;
    Result.Lines[Index].Text := Text;
  end;

begin
  Fronts := FindFronts(A, B);
  X := Length(A);
  Y := Length(B);
  Result := Default(TDiff);
  Result.EditCount := High(Fronts);
  // Wspólny wiersz występuje w obu plikach, a w wyniku tylko raz.
  SetLength(Result.Lines, (X + Y + Result.EditCount) div 2);
  Index := Length(Result.Lines);
  for D := Result.EditCount downto 0 do
  begin
    R := (X - Y + D) div 2;
    EntryX := GetEntryX(Fronts, D, R);
    while X > EntryX do
    begin
      Dec(X);
      Dec(Y);
      PrependLine('=', A[X]);
    end;
    // Runda zerowa to sam wspólny początek plików, bez żadnej zmiany.
    if D = 0 then
      Break;
    if IsInsertion(Fronts[D - 1], R) then
    begin
      Dec(Y);
      PrependLine('+', B[Y]);
    end
    else
    begin
      Dec(X);
      PrependLine('-', A[X]);
    end;
  end;
end;

function ReadLines(Count: Integer): TLines;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Count);
  for I := 0 to Count - 1 do
    ReadLn(Result[I]);
end;

var
  N, M: Integer;
  A, B: TLines;
  Diff: TDiff;
  Line: TDiffLine;
begin
  ReadLn(N, M);
  A := ReadLines(N);
  B := ReadLines(M);
  Diff := ComputeMyersDiff(A, B);
  WriteLn(Diff.EditCount);
  for Line in Diff.Lines do
    WriteLn(Line.Sign, ' ', Line.Text);
end.
