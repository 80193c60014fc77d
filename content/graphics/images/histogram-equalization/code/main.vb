' Wyrównywanie histogramu: rozkłada jasności pikseli na całą skalę.
' Wejście: obraz w tekstowym formacie PGM (P2).
' Wyjście: obraz PGM o wyrównanym histogramie.
Option Strict On
Option Infer On

Imports System
Imports System.Linq
Imports System.Text.RegularExpressions

Module Program
    Function EqualizeHistogram(
        pixels As Integer(), maxValue As Integer
    ) As Integer()
        Dim histogram(maxValue) As Integer
        For Each value As Integer In pixels
            histogram(value) += 1
        Next
        Dim darkest As Integer = pixels.Min()
        Dim brighterCount As Integer = pixels.Length - histogram(darkest)
        ' W jednolitym obrazie nie ma czego rozsuwać.
        If brighterCount = 0 Then Return pixels.ToArray()
        Dim table(maxValue) As Integer
        Dim rank As Long = 0
        For v As Integer = darkest + 1 To maxValue
            rank += histogram(v)
            ' Dodanie połowy dzielnika zaokrągla iloraz do najbliższej liczby.
            Dim level = (maxValue * rank + brighterCount \ 2) \ brighterCount
            table(v) = CInt(level)
        Next
        Return Array.ConvertAll(pixels, Function(value) table(value))
    End Function

    Sub Main()
        ' Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        Dim input As String = Regex.Replace(Console.In.ReadToEnd(), "#.*", "")
        Dim tokens As String() = input.Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim width As Integer = Integer.Parse(tokens(1))
        Dim height As Integer = Integer.Parse(tokens(2))
        Dim maxValue As Integer = Integer.Parse(tokens(3))
        Dim pixels = tokens.Skip(4).Select(Function(text) Integer.Parse(text))
        Dim equalized = EqualizeHistogram(pixels.ToArray(), maxValue)
        Console.WriteLine("P2")
        Console.WriteLine($"{width} {height}")
        Console.WriteLine(maxValue)
        For Each row As Integer() In equalized.Chunk(width)
            Console.WriteLine(String.Join(" ", row))
        Next
    End Sub
End Module
