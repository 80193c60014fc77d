' Filtr splotowy: zastępuje każdy piksel ważoną sumą jego otoczenia.
' Wejście: obraz PGM (P2), nieparzyste k i maska k na k.
' Wyjście: przefiltrowany obraz PGM.
Option Strict On
Option Infer On

Imports System
Imports System.Linq
Imports System.Text.RegularExpressions

Module Program
    ' Poza obrazem powielamy najbliższy piksel z brzegu.
    Function GetPixel(
        image As Integer()(), y As Integer, x As Integer
    ) As Integer
        Dim row As Integer() = image(Math.Clamp(y, 0, image.Length - 1))
        Return row(Math.Clamp(x, 0, row.Length - 1))
    End Function

    Function ComputeWeightedSum(
        image As Integer()(), kernel As Integer()(), y As Integer, x As Integer
    ) As Integer
        Dim radius As Integer = kernel.Length \ 2
        Dim sum As Integer = 0
        For i As Integer = 0 To kernel.Length - 1
            For j As Integer = 0 To kernel.Length - 1
                ' Odejmowanie indeksów obraca maskę o 180 stopni.
                Dim pixel = GetPixel(image, y + radius - i, x + radius - j)
                sum += kernel(i)(j) * pixel
            Next
        Next
        Return sum
    End Function

    Function ConvolveImage(
        image As Integer()(), kernel As Integer()(), maxValue As Integer
    ) As Integer()()
        Dim divisor = Math.Max(kernel.Sum(Function(weights) weights.Sum()), 1)
        Dim result(image.Length - 1)() As Integer
        For y As Integer = 0 To image.Length - 1
            ReDim result(y)(image(y).Length - 1)
            For x As Integer = 0 To image(y).Length - 1
                Dim sum As Integer = ComputeWeightedSum(image, kernel, y, x)
                Dim rounded As Integer = (sum + divisor \ 2) \ divisor
                result(y)(x) = Math.Clamp(rounded, 0, maxValue)
            Next
        Next
        Return result
    End Function

    Sub Main()
        ' Komentarz w pliku PGM trwa od znaku # do końca wiersza.
        Dim input As String = Regex.Replace(Console.In.ReadToEnd(), "#.*", "")
        Dim tokens As String() = input.Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As Integer() =
            tokens.Skip(1).Select(Function(text) Integer.Parse(text)).ToArray()
        Dim width As Integer = numbers(0)
        Dim height As Integer = numbers(1)
        Dim maxValue As Integer = numbers(2)
        Dim imageEnd As Integer = 3 + width * height
        Dim image = numbers.Take(imageEnd).Skip(3).Chunk(width).ToArray()
        Dim k As Integer = numbers(imageEnd)
        Dim kernel = numbers.Skip(imageEnd + 1).Chunk(k).ToArray()
        Console.WriteLine("P2")
        Console.WriteLine($"{width} {height}")
        Console.WriteLine(maxValue)
        For Each row As Integer() In ConvolveImage(image, kernel, maxValue)
            Console.WriteLine(String.Join(" ", row))
        Next
    End Sub
End Module
