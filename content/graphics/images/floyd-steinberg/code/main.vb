' Algorytm Floyda-Steinberga: oddaje szarości czarnymi i białymi pikselami.
' Wejście: obraz w tekstowym formacie PGM (P2).
' Wyjście: czarno-biały obraz PGM po rozproszeniu błędu.
Option Strict On
Option Infer On

Imports System
Imports System.Linq
Imports System.Text.RegularExpressions

Module Program
    ' Zmienia obraz w miejscu.
    Sub ApplyFloydSteinberg(image As Integer()(), maxValue As Integer)
        Dim width As Integer = image(0).Length
        ' Kolumna x ma indeks x + 1, a skrajne pola leżą poza obrazem.
        Dim errors(width + 1) As Double
        For Each row As Integer() In image
            Dim nextErrors(width + 1) As Double
            For x As Integer = 0 To width - 1
                Dim value As Double = row(x) + errors(x + 1)
                row(x) = If(value < maxValue / 2, 0, maxValue)
                ' Błąd dostaje prawy sąsiad i trzej dolni, licząc od lewej.
                Dim pixelError As Double = value - row(x)
                errors(x + 2) += pixelError * 7 / 16
                nextErrors(x) += pixelError * 3 / 16
                nextErrors(x + 1) += pixelError * 5 / 16
                nextErrors(x + 2) += pixelError / 16
            Next
            errors = nextErrors
        Next
    End Sub

    Sub Main()
        ' Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        Dim input As String = Regex.Replace(Console.In.ReadToEnd(), "#.*", "")
        Dim tokens As String() = input.Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim width As Integer = Integer.Parse(tokens(1))
        Dim height As Integer = Integer.Parse(tokens(2))
        Dim maxValue As Integer = Integer.Parse(tokens(3))
        Dim pixels = tokens.Skip(4).Select(Function(text) Integer.Parse(text))
        Dim image As Integer()() = pixels.Chunk(width).ToArray()
        ApplyFloydSteinberg(image, maxValue)
        Console.WriteLine("P2")
        Console.WriteLine($"{width} {height}")
        Console.WriteLine(maxValue)
        For Each row As Integer() In image
            Console.WriteLine(String.Join(" ", row))
        Next
    End Sub
End Module
