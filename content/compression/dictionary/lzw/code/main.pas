// Algorytm LZW z kodami 12-bitowymi: kompresja i dekompresja.
// Wejście: jeden wiersz znaków ASCII.
// Wyjście: kody fraz, a pod nimi zdekodowany tekst.
program Main;

{$mode objfpc}{$H+}

const
  AlphabetSize = 256;
  MaxCodeCount = 4096;

type
  TCode = 0..MaxCodeCount - 1;
  TCodes = array of TCode;
  // Dla każdego znaku kod frazy o ten znak dłuższej albo 0, gdy jej nie ma.
  TChildren = array[Char] of TCode;

function EncodeLzw(const Text: string): TCodes;
var
  Children: array of TChildren = nil;
  Current: TCode;
  NextCode, CodeCount, I: Integer;
begin
  Result := nil;
  if Text = '' then
    Exit;
  SetLength(Result, Length(Text));
  SetLength(Children, MaxCodeCount);
  CodeCount := 0;
  NextCode := AlphabetSize;
  Current := Ord(Text[1]);
  for I := 2 to Length(Text) do
    if Children[Current][Text[I]] <> 0 then
      Current := Children[Current][Text[I]]
    else
    begin
      Result[CodeCount] := Current;
      Inc(CodeCount);
      if NextCode < MaxCodeCount then
      begin
        Children[Current][Text[I]] := NextCode;
        Inc(NextCode);
      end;
      Current := Ord(Text[I]);
    end;
  Result[CodeCount] := Current;
  SetLength(Result, CodeCount + 1);
end;

function DecodeLzw(const Codes: TCodes): string;
var
  Phrases: array[TCode] of string;
  Phrase, Previous: string;
  Code: TCode;
  NextCode: Integer;
begin
  for Code := 0 to AlphabetSize - 1 do
    Phrases[Code] := Chr(Code);
  NextCode := AlphabetSize;
  Result := '';
  Previous := '';
  for Code in Codes do
  begin
    // Nieznany kod to poprzednia fraza i jej pierwszy znak.
    if Code < NextCode then
      Phrase := Phrases[Code]
    else
      Phrase := Previous + Previous[1];
    Result := Result + Phrase;
    if (Previous <> '') and (NextCode < MaxCodeCount) then
    begin
      Phrases[NextCode] := Previous + Phrase[1];
      Inc(NextCode);
    end;
    Previous := Phrase;
  end;
end;

var
  Text: string;
  Codes: TCodes;
  I: Integer;
begin
  ReadLn(Text);

  Codes := EncodeLzw(Text);

  for I := 0 to High(Codes) do
  begin
    if I > 0 then
      Write(' ');
    Write(Codes[I]);
  end;
  WriteLn;
  WriteLn(DecodeLzw(Codes));
end.
