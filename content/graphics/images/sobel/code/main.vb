' Operator Sobela: wyznacza siłę krawędzi w każdym pikselu obrazu.
' Wejście: obraz w tekstowym formacie PGM (P2).
' Wyjście: obraz PGM z długościami gradientu podzielonymi przez 4.
Option Strict On
Option Infer On

Imports System
Imports System.Linq
Imports System.Text.RegularExpressions

Module Program
    ' Powielamy skrajne piksele, żeby brzeg obrazu nie udawał krawędzi.
    Function GetPixel(
        image As Integer()(), y As Integer, x As Integer
    ) As Integer
        Dim row As Integer() = image(Math.Clamp(y, 0, image.Length - 1))
        Return row(Math.Clamp(x, 0, row.Length - 1))
    End Function

    Function ComputeMagnitude(
        image As Integer()(), y As Integer, x As Integer
    ) As Double
        Dim gx As Integer = 0
        Dim gy As Integer = 0
        For i As Integer = -1 To 1
            Dim weight As Integer = If(i = 0, 2, 1)
            gx += weight * GetPixel(image, y + i, x + 1)
            gx -= weight * GetPixel(image, y + i, x - 1)
            gy += weight * GetPixel(image, y + 1, x + i)
            gy -= weight * GetPixel(image, y - 1, x + i)
        Next
        Return Math.Sqrt(gx * gx + gy * gy)
    End Function

    Function ApplySobel(
        image As Integer()(), maxValue As Integer
    ) As Integer()()
        Dim edges(image.Length - 1)() As Integer
        For y As Integer = 0 To image.Length - 1
            ReDim edges(y)(image(y).Length - 1)
            For x As Integer = 0 To image(y).Length - 1
                ' Dzielenie przez sumę wag 1 + 2 + 1 przywraca skalę jasności.
                Dim strength As Double = ComputeMagnitude(image, y, x) / 4
                Dim rounded As Integer = CInt(Math.Floor(strength + 0.5))
                edges(y)(x) = Math.Min(rounded, maxValue)
            Next
        Next
        Return edges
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
        Dim image As Integer()() = pixels.Chunk(width).ToArray()
        Console.WriteLine("P2")
        Console.WriteLine($"{width} {height}")
        Console.WriteLine(maxValue)
        For Each row As Integer() In ApplySobel(image, maxValue)
            Console.WriteLine(String.Join(" ", row))
        Next
    End Sub
End Module
