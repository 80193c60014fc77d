' Metoda Otsu: dobiera próg i zamienia obraz na czarno-biały.
' Wejście: obraz w tekstowym formacie PGM (P2).
' Wyjście: czarno-biały obraz PGM z progiem t w komentarzu.
Option Strict On
Option Infer On

Imports System
Imports System.Linq
Imports System.Text.RegularExpressions

Module Program
    Const TieTolerance As Double = 1.0E-14

    Function FindOtsuThreshold(
        pixels As Integer(), maxValue As Integer
    ) As Integer
        Dim histogram(maxValue) As Long
        Dim totalSum As Long = 0
        For Each value As Integer In pixels
            histogram(value) += 1
            totalSum += value
        Next
        Dim darkCount As Long = 0
        Dim darkSum As Long = 0
        Dim threshold As Integer = 0
        Dim bestScore As Double = 0
        For t As Integer = 0 To maxValue - 1
            ' Klasa ciemna obejmuje jasności od 0 do t włącznie.
            darkCount += histogram(t)
            darkSum += t * histogram(t)
            Dim lightCount As Long = pixels.Length - darkCount
            Dim lightSum As Long = totalSum - darkSum
            If darkCount = 0 OrElse lightCount = 0 Then Continue For
            ' Kwadrat tej różnicy może nie zmieścić się w 64 bitach.
            Dim difference = CDbl(darkCount * lightSum - lightCount * darkSum)
            Dim score = difference * difference / (darkCount * lightCount)
            ' Margines sprawia, że o remisie nie rozstrzyga zaokrąglenie.
            If score > bestScore * (1 + TieTolerance) Then
                bestScore = score
                threshold = t
            End If
        Next
        Return threshold
    End Function

    Sub Main()
        ' Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        Dim input As String = Regex.Replace(Console.In.ReadToEnd(), "#.*", "")
        Dim tokens As String() = input.Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim width As Integer = Integer.Parse(tokens(1))
        Dim height As Integer = Integer.Parse(tokens(2))
        Dim maxValue As Integer = Integer.Parse(tokens(3))
        Dim pixels As Integer() =
            tokens.Skip(4).Select(Function(text) Integer.Parse(text)).ToArray()
        Dim threshold As Integer = FindOtsuThreshold(pixels, maxValue)
        Console.WriteLine("P2")
        Console.WriteLine($"# t = {threshold}")
        Console.WriteLine($"{width} {height}")
        Console.WriteLine(maxValue)
        For Each row As Integer() In pixels.Chunk(width)
            Dim binary = row.Select(Function(v) If(v <= threshold, 0, maxValue))
            Console.WriteLine(String.Join(" ", binary))
        Next
    End Sub
End Module
