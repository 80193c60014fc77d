' Algorytm LZ77: kompresja z oknem przesuwnym i dekompresja.
' Wejście: rozmiar okna i limit długości dopasowania, niżej tekst (ASCII).
' Wyjście: trójki (odległość,długość,znak), a pod nimi zdekodowany tekst.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Structure Token
        Public Distance As Integer
        Public Length As Integer
        Public Symbol As Char

        Public Overrides Function ToString() As String
            Return $"({Distance},{Length},{Symbol})"
        End Function
    End Structure

    ' Źródło może zachodzić na kodowany fragment.
    Function MeasureMatch(
        text As String, source As Integer, target As Integer, limit As Integer
    ) As Integer
        For length = 0 To limit - 1
            If text(source + length) <> text(target + length) Then Return length
        Next
        Return limit
    End Function

    Function EncodeLz77(
        text As String, windowSize As Integer, maxLength As Integer
    ) As List(Of Token)
        Dim tokens As New List(Of Token)
        Dim i = 0
        While i < text.Length
            ' Ostatni znak tekstu zostawiamy na zamknięcie trójki.
            Dim limit = Math.Min(maxLength, text.Length - 1 - i)
            Dim best As New Token With {.Distance = 0, .Length = 0}
            For distance = 1 To Math.Min(windowSize, i)
                Dim length = MeasureMatch(text, i - distance, i, limit)
                If length > best.Length Then
                    best.Distance = distance
                    best.Length = length
                End If
            Next
            best.Symbol = text(i + best.Length)
            tokens.Add(best)
            i += best.Length + 1
        End While
        Return tokens
    End Function

    Function DecodeLz77(tokens As IEnumerable(Of Token)) As String
        Dim symbols As New List(Of Char)
        For Each token As Token In tokens
            ' Po jednym znaku, bo kopia może czytać to, co sama dopisała.
            For j = 1 To token.Length
                symbols.Add(symbols(symbols.Count - token.Distance))
            Next
            symbols.Add(token.Symbol)
        Next
        Return New String(symbols.ToArray())
    End Function

    Sub Main()
        Dim header = Console.ReadLine()
        Dim fields = header.Split(" "c, StringSplitOptions.RemoveEmptyEntries)
        Dim windowSize = Integer.Parse(fields(0))
        Dim maxLength = Integer.Parse(fields(1))
        Dim text = If(Console.ReadLine(), "")

        Dim tokens = EncodeLz77(text, windowSize, maxLength)

        Console.WriteLine(String.Join(" ", tokens))
        Console.WriteLine(DecodeLz77(tokens))
    End Sub
End Module
